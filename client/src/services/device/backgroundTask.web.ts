// A browser runs nothing for a page that is closed.
export function defineBackgroundTask(_runTask: () => Promise<void>): void {}

export async function scheduleBackgroundTask(): Promise<void> {}

export async function cancelBackgroundTask(): Promise<void> {}
