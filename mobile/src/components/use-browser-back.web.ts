import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from './navigation';

let guard: { pathname: string; undoing: boolean } | undefined;

// Listeners on the window run in the order added, so the root layout loads this before the router
// adds its own.
window.addEventListener('popstate', (event) => {
  // Arriving at the guarded screen is a step back from one above it.
  if (!guard || (!guard.undoing && window.location.pathname.endsWith(guard.pathname))) return;
  event.stopImmediatePropagation();
  guard.undoing = !guard.undoing;
  if (guard.undoing) window.history.forward();
  else goBack();
});

window.addEventListener('beforeunload', (event) => {
  if (guard) event.preventDefault();
});

/**
 * A browser's Back cannot be refused. While guarded, it is kept from the router, undone, and then
 * repeated through the navigator, where `usePreventRemove` can stop it.
 */
export function useBrowserBack(guarded: boolean): void {
  const active = useIsFocused() && guarded;
  const pathname = usePathname();
  useEffect(() => {
    if (!active) return undefined;
    guard = { pathname, undoing: false };
    return () => (guard = undefined);
  }, [active, pathname]);
}
