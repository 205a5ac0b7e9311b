export function useSyncToasts(): void {}
