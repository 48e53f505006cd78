import { USER_ID } from './replies';

/** Starts the data layer afresh on the same phone, with no screens, as after a kill. */
export async function launch() {
  jest.resetModules();
  const app = {
    ...require('@/api/client'),
    ...require('@/api/query-client'),
    ...require('@/api/session'),
    ...require('@/storage/user-data'),
    ...require('@/storage/user-store'),
    ...require('@/sync/queue'),
    ...require('@/sync/series'),
    ...require('@/sync/writes'),
    session: () => app.useSession.getState(),
    signIn: (userId = USER_ID) =>
      app.beginSession({
        accessToken: 'a0',
        refreshToken: 'r0',
        userId,
        role: 'user',
        isNew: false,
      }),
  };
  await app.restoreSession();
  return app;
}
