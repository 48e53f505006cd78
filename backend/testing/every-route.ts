import { randomUUID } from 'node:crypto';

import { type RouteName, routePath, routes } from '@microdrama/contract';

import { ApiClient, type Backend, newPhone } from './api-client';
import { ago, idOf } from './calls';
import { picture } from './clips';
import type { sharedBackend } from './shared-backend';

type Shared = Awaited<ReturnType<typeof sharedBackend>>;

export type Status = 'draft' | 'submitted' | 'published';

/** A creator's series in one status, with an episode, a cue and its product. */
export type World = Awaited<ReturnType<Shared['draft']>> & { backend: Backend };

export interface RawRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: unknown;
}

export const makeWorld = async (shared: Shared, status: Status): Promise<World> => ({
  ...(await shared[status]()),
  backend: shared.backend,
});

async function codeSent({ backend }: World) {
  const phone = newPhone();
  await new ApiClient(backend).call('sendCode', { body: { phone } });
  return { phone, code: await backend.codeFor(phone) };
}

const VIDEO = { size: 1000, fileName: 'part.mp4', durationSec: 60 };
const nothing = () => ({});
const firstPage = () => ({ query: { cursor: `${Date.now()}_${randomUUID()}` } });

/** For each route of the contract, a call with every field that its rightful caller may make. */
const goodCalls: Record<RouteName, (world: World) => object | Promise<object>> = {
  health: nothing,
  sendCode: () => ({ body: { phone: newPhone() } }),
  verifyCode: async (world) => ({ body: await codeSent(world) }),
  async refreshTokens(world) {
    const body = await codeSent(world);
    const { refreshToken } = await new ApiClient(world.backend).call('verifyCode', { body });
    return { body: { refreshToken } };
  },
  logOut: nothing,
  getProfile: nothing,
  saveProfile: () => ({
    body: {
      name: 'Asha',
      username: null,
      bio: 'Hi',
      email: null,
      photoUrl: null,
      pushEnabled: true,
    },
  }),
  getDeletionSummary: nothing,
  deleteAccount: nothing,
  getCatalog: nothing,
  listGenre: () => ({ params: { genre: 'Drama' }, ...firstPage() }),
  listContinueWatching: nothing,
  getSeries: ({ series }) => idOf(series),
  saveProgress: ({ episode: { id, videoAssetId } }) => ({
    body: { items: [{ episodeId: id, videoAssetId, positionSec: 9, updatedAt: ago(0) }] },
  }),
  listFavorites: firstPage,
  saveFavorites: ({ series }) => ({
    body: { items: [{ seriesId: series.id, favorite: true, updatedAt: ago(0) }] },
  }),
  recordEvents({ series, episode, cue }) {
    const ids = { id: randomUUID(), seriesId: series.id, episodeId: episode.id, cueId: cue.id };
    return { body: { items: [{ ...ids, type: 'cue_click', at: ago(0) }] } };
  },
  listNotifications: firstPage,
  markRead: () => ({ body: { ids: [randomUUID()] } }),
  listOwnSeries: firstPage,
  createSeries: () => ({ body: { name: 'New', genre: 'Family', thumbnailUrl: null } }),
  changeSeries: ({ series }) => ({
    ...idOf(series),
    body: { name: 'Renamed', genre: 'Drama', thumbnailUrl: series.thumbnailUrl },
  }),
  deleteSeries: ({ series }) => idOf(series),
  submitSeries: ({ series }) => idOf(series),
  createEpisode: ({ series }) => ({ ...idOf(series), body: { number: 102, title: 'Next' } }),
  getEpisode: ({ episode }) => idOf(episode),
  changeEpisode: ({ episode }) => ({ ...idOf(episode), body: { number: 103, title: 'Renamed' } }),
  deleteEpisode: ({ episode }) => idOf(episode),
  startUpload: ({ episode }) => ({ ...idOf(episode), body: VIDEO }),
  uploadImage: async () => ({
    headers: { 'content-type': 'image/jpeg' },
    body: await picture({ width: 8, height: 8 }),
  }),
  listProducts: firstPage,
  createProduct: ({ product: { title, imageUrl, linkUrl, priceText } }) => ({
    body: { title, imageUrl, linkUrl, priceText },
  }),
  getProduct: ({ product }) => idOf(product),
  getOwnProduct: ({ product }) => idOf(product),
  changeProduct: ({ product: { id, imageUrl, linkUrl, priceText } }) => ({
    params: { id },
    body: { title: 'Renamed', imageUrl, linkUrl, priceText },
  }),
  deleteProduct: ({ product }) => idOf(product),
  createCue: ({ episode, product }) => ({
    ...idOf(episode),
    body: { productId: product.id, startSec: 30, durationSec: 5 },
  }),
  changeCue: ({ cue, product }) => ({
    ...idOf(cue),
    body: { productId: product.id, startSec: 1, durationSec: 2 },
  }),
  deleteCue: ({ cue }) => idOf(cue),
  getDashboard: () => ({ query: { days: 30, ...firstPage().query } }),
  listReviewQueue: () => ({ query: { cursor: `0_${randomUUID()}` } }),
  approveSeries: ({ series }) => ({ ...idOf(series), body: { revision: series.revision } }),
  rejectSeries: ({ series }) => ({
    ...idOf(series),
    body: { revision: series.revision, note: 'Too dark' },
  }),
  announce: () => ({ body: { title: 'News', body: 'New series this week' } }),
};

const pathOf = (url: string) => new URL(url).pathname;
const get = (path: string) => ({ method: 'GET', path });

async function tus(method: string, { creator, episode }: World) {
  const { uploadUrl } = await creator.call('startUpload', { ...idOf(episode), body: VIDEO });
  const headers = {
    'tus-resumable': '1.0.0',
    'upload-offset': '0',
    'content-type': 'application/offset+octet-stream',
  };
  const body = method === 'PATCH' ? Buffer.from('abc') : undefined;
  return { method, path: pathOf(uploadUrl), headers, body };
}

type Build = (world: World) => RawRequest | Promise<RawRequest>;

/** The routes outside the contract, named as the server registers them. */
const otherRequests: Record<string, Build> = {
  'OPTIONS *': () => ({ method: 'OPTIONS', path: '/progress' }),
  'GET /openapi.json': () => get('/openapi.json'),
  'GET /': () => get('/'),
  'GET /app': () => get('/app'),
  'GET /app/*': () => get('/app/favorites'),
  'GET /delete-account': () => get('/delete-account'),
  'HEAD /uploads/:id': (world) => tus('HEAD', world),
  'PATCH /uploads/:id': (world) => tus('PATCH', world),
  'GET /media/images/*': ({ series }) => get(pathOf(series.thumbnailUrl)),
  'GET /media/videos/*': ({ episode }) => get(`/media/videos/${episode.videoAssetId}/master.m3u8`),
  'GET /media/previews/:token/*': ({ episode }) => get(pathOf(episode.playbackUrl)),
};

/** A route's name in the contract, or else its method and pattern. */
export function nameOf({ method, url }: { method: string; url: string }): string {
  const [name] =
    Object.entries(routes).find(([, spec]) => spec.method === method && spec.path === url) ?? [];
  return name ?? `${method} ${url}`;
}

/** The server's routes, without the HEAD that Fastify answers by running each GET. */
export const registeredRoutes = ({ backend: { routes: all } }: Shared): string[] =>
  all
    .filter(
      ({ method, url }) =>
        method !== 'HEAD' || !all.some((other) => other.method === 'GET' && other.url === url),
    )
    .map(nameOf)
    // The server has this one from its creation, before a test can listen for routes.
    .concat('OPTIONS *');

export async function goodRequest(route: string, world: World): Promise<RawRequest> {
  if (route in otherRequests) return otherRequests[route](world);
  const call = await goodCalls[route](world);
  return { method: routes[route].method, path: routePath(route as RouteName, call), ...call };
}

export async function sendRaw(client: ApiClient, { method, path, headers, body }: RawRequest) {
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(client.backend.url + path, {
    method,
    redirect: 'manual',
    headers: {
      ...client.authorization,
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}
