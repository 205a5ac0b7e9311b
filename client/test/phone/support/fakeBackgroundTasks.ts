// Stands in for expo-task-manager and expo-background-task.
const executorsByName = new Map<string, () => Promise<number>>();

/** The options of each registered task, by name. The system keeps them across launches. */
export const registeredTasks = new Map<string, object>();

/** Runs each registered task, as the system does when it chooses, and returns their results. */
export function runRegisteredTasks() {
  return Promise.all([...registeredTasks.keys()].map(name => executorsByName.get(name)()));
}

export const taskManagerModule = {
  defineTask: (name, executor) => executorsByName.set(name, executor),
};

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => backgroundTaskModule.BackgroundTaskStatus.Available,
  registerTaskAsync: async (name, options) => registeredTasks.set(name, options),
  unregisterTaskAsync: async name => registeredTasks.delete(name),
};
