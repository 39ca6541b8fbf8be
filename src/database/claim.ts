/** Makes sure that the file can be opened here. On a phone, SQLite's own locks see to that. */
export const claimFile: (fileName: string) => Promise<void> = () => Promise.resolve();
