// Stands in for the native side of both packages:
//   jest.mock('expo-task-manager', () => require('@/monitor/testing/fakeTasks'));
//   jest.mock('expo-background-task', () => require('@/monitor/testing/fakeTasks'));
const definitions = new Map<string, () => Promise<unknown>>();

/** The options of each registered task. Android keeps them across starts; clear it for a fresh install. */
export const registeredTasks = new Map<string, object>();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name: string, task: () => Promise<unknown>) => void definitions.set(name, task);
export const isTaskRegisteredAsync = async (name: string) => registeredTasks.has(name);
export const getTaskOptionsAsync = async (name: string) => registeredTasks.get(name) ?? null;
export const unregisterTaskAsync = async (name: string) => void registeredTasks.delete(name);

export async function registerTaskAsync(name: string, options: object) {
  if (!definitions.has(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!registeredTasks.has(name)) registeredTasks.set(name, options);
}

/** Runs a task as Android does, and gives its result. */
export const runTask = (name: string) => definitions.get(name)!();
