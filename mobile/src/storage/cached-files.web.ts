/** A page cannot reach the HTTP cache. The server clears it with `Clear-Site-Data`. */
export const clearCachedFiles = (): Promise<void> => Promise.resolve();
