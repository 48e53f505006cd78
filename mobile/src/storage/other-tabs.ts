/** A phone runs one copy of the app, so nothing else changes its storage. */
export function restartWhenChangedElsewhere(_key: string, _beforeRestart: () => void): void {}

export const currentText = (_key: string, lastKnown: string | null): string | null => lastKnown;
