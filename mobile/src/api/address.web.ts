/** The backend serves the web build, so its own origin is the default. */
export const apiAddress = (): string =>
  process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') || window.location.origin;
