const KEY = 'sign-in';

/** A browser has no keychain, so the sign-in ends with the tab. */
export const secret = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (text: string) => sessionStorage.setItem(KEY, text),
  remove: async () => sessionStorage.removeItem(KEY),
};
