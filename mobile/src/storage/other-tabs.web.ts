/** Tabs share their storage. When another one changes this key, this tab starts over. */
export function restartWhenChangedElsewhere(key: string, beforeRestart: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key !== key) return;
    beforeRestart();
    window.location.reload();
  });
}

/** Read afresh, since another tab may have written it. AsyncStorage is `localStorage` here. */
export const currentText = (key: string, _lastKnown: string | null): string | null =>
  localStorage.getItem(key);
