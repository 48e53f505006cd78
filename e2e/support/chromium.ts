import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { chromiumPath } from '../../scripts/setup/programs.js';

/** A browser that blocks popups and autoplay as a viewer's does. */
export const launchOptions: LaunchOptions = {
  executablePath: chromiumPath(),
  ignoreDefaultArgs: ['--disable-popup-blocking'],
  args: [
    '--autoplay-policy=document-user-activation-required',
    '--disable-quic',
    // Nothing under test may leave the machine.
    '--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE 127.0.0.1 , EXCLUDE localhost',
  ],
};

export const phone = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  colorScheme: 'dark',
} satisfies BrowserContextOptions;
