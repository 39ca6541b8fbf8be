// A closed tab runs nothing, so a browser has no background task.
export {};
