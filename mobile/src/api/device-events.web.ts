import { onlineManager } from '@tanstack/react-query';

/** react-query follows a browser's events by itself, but assumes that it starts online. */
export function followDeviceEvents(): void {
  onlineManager.setOnline(navigator.onLine);
}
