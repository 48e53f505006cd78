/** The backend's address. A release build talks to nothing but https. */
export function apiAddress(): string {
  const address = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
  if (!(__DEV__ ? /^https?:\/\/./i : /^https:\/\/./i).test(address)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the backend’s address; a release needs https://');
  }
  return address;
}
