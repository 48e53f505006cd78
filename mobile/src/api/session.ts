import type { Role, SignIn, Tokens } from '@microdrama/contract';
import { create } from 'zustand';

import { secret } from '@/storage/secret';
import { openUserData, recoverUserData, type WipeReason, wipeUserData } from '@/storage/user-data';
import { pack, unpack } from '@/storage/versioned';

import type { SignInHandle, SignInKeeper } from './authorized';
import { restoreClock, transport } from './connection';
import { failureCode } from './failure';

export interface Session {
  status: 'starting' | 'signedOut' | 'signedIn';
  userId: string | null;
  role: Role;
  /** A first-time user who has neither saved nor skipped Profile Setup. */
  needsSetup: boolean;
  /** How the last sign-in ended. */
  endedBy: WipeReason | 'expired' | null;
}

interface StoredSignIn {
  userId: string;
  role: Role;
  tokens: Tokens;
  expired?: true;
}

const FORMAT = 1;
const nobody = { userId: null, role: 'user', needsSetup: false } as const;

export const useSession = create<Session>(() => ({ status: 'starting', endedBy: null, ...nobody }));

let active: (StoredSignIn & SignInHandle) | null = null;
let lastChange: Promise<unknown> = Promise.resolve();

/** Changes to what is stored take turns, so a token write cannot land after a wipe. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(console.warn);
  return done;
}

const store = ({ userId, role, tokens, expired }: StoredSignIn) =>
  secret.write(pack(FORMAT, { userId, role, tokens, expired }));

const readStored = async () => unpack<StoredSignIn>(FORMAT, await secret.read());

function showSignedOut(endedBy: Session['endedBy']): void {
  active = null;
  useSession.setState({ status: 'signedOut', endedBy, ...nobody });
}

function showSignedIn(signIn: StoredSignIn, needsSetup: boolean): void {
  active = signIn;
  const { userId, role } = signIn;
  useSession.setState({ status: 'signedIn', endedBy: null, userId, role, needsSetup });
}

const forget = async (reason: WipeReason) =>
  void (await Promise.all([wipeUserData(reason), secret.remove()]));

/** Signs out and wipes all that the phone holds of the user. */
export function endSession(reason: WipeReason): Promise<void> {
  showSignedOut(reason);
  return inTurn(() => forget(reason));
}

/** An expired sign-in keeps its queue and cache, but not if its account is gone. */
async function wipeIfDeleted({ tokens: { refreshToken } }: StoredSignIn): Promise<void> {
  const code = await transport('refreshTokens', { body: { refreshToken } }).catch(failureCode);
  if (code !== 'account_deleted') return;
  await inTurn(async () => {
    if (active) return;
    showSignedOut('deleted');
    await forget('deleted');
  });
}

async function restore(): Promise<void> {
  const [stored, { owner, wiped }] = await Promise.all([
    readStored(),
    recoverUserData(),
    restoreClock(),
  ]);
  if (!stored || stored.userId !== owner) {
    // iOS's keychain outlives a reinstall, and a wipe may have been cut short.
    if (stored) await secret.remove();
    showSignedOut(wiped ?? null);
  } else if (stored.expired) {
    showSignedOut('expired');
    wipeIfDeleted(stored).catch(console.warn);
  } else {
    await openUserData(stored.userId);
    showSignedIn(stored, false);
  }
}

/** At launch. It needs no network, and unreadable storage leads to Sign-in. */
export const restoreSession = (): Promise<void> => inTurn(restore).catch(() => showSignedOut(null));

export const beginSession = ({ userId, role, isNew, accessToken, refreshToken }: SignIn) =>
  inTurn(async () => {
    const signIn = { userId, role, tokens: { accessToken, refreshToken } };
    await openUserData(userId);
    await store(signIn);
    showSignedIn(signIn, isNew);
  });

export const finishSetup = () => useSession.setState({ needsSetup: false });

async function storeActive(): Promise<void> {
  // If the keychain refuses, the tokens in memory still work.
  await inTurn(async () => (active ? store(active) : undefined)).catch(() => undefined);
}

/** The server can grant or withdraw the reviewer role at any time. */
export function updateRole(role: Role): void {
  if (!active || active.role === role) return;
  active.role = role;
  useSession.setState({ role });
  void storeActive();
}

export const signInKeeper: SignInKeeper = {
  current: () => active,
  renewed: storeActive,
  ended(reason) {
    const signIn = active;
    if (reason === 'deleted') return void endSession(reason).catch(() => undefined);
    showSignedOut(reason);
    if (signIn) inTurn(() => store({ ...signIn, expired: true })).catch(() => undefined);
  },
};
