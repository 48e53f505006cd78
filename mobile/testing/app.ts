import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { signIn } from './session';

// The router's helper swaps Reanimated for a mock whose shared values do not last a render.
jest.dontMock('react-native-reanimated');

/** Lets time pass, and promises settle. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app at a URL, signed in unless `user` is null. */
export async function openApp(url = '/', user: Parameters<typeof signIn>[0] | null = {}) {
  if (user) await signIn(user);
  const app = renderRouter('src/app', { initialUrl: url });
  await pass();
  return app;
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass();
}
