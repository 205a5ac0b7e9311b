/** iOS and Android close an app without letting it ask first. */
export function useUnloadWarning(_isEnabled: boolean): void {}
