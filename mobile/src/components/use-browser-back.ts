/** On a phone every way back already passes through the navigator. */
export function useBrowserBack(_guarded: boolean): void {}
