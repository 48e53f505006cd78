import { randomBytes, randomUUID } from 'node:crypto';

import { api } from './api';
import { phone } from './phone';

// Metro follows the package's `browser` field, and Jest does not.
jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser/index.js'));

interface Sent {
  method: string;
  url: string;
  headers: Record<string, string>;
  bytes: Buffer;
}

/** A reply in place of the usual one; `drop` and `hang` come after half of the bytes. */
type Fault = { status: number; body?: object } | 'drop' | 'hang' | undefined;

const fresh = () => ({
  uploads: new Map<string, { size: number; bytes: Buffer }>(),
  requests: [] as Sent[],
  aborted: 0,
  fault: (_request: Sent): Fault => undefined,
});

/** The far side of the phone's native networking: a tus server that a test can make fail. */
export const tus = fresh();

export const chunksSent = () =>
  tus.requests
    .filter(({ method }) => method === 'PATCH')
    .map(({ headers, bytes }) => [Number(headers['upload-offset']), bytes.length]);

export const received = () => [...tus.uploads.values()].at(-1)?.bytes ?? Buffer.alloc(0);

/** Fails the next chunk, and no other. */
export function failNextChunk(fault: Fault) {
  tus.fault = ({ method }) => {
    if (method !== 'PATCH') return undefined;
    tus.fault = fresh().fault;
    return fault;
  };
}

function serve(id: number, request: Sent, emit: (event: string, args: unknown[]) => void) {
  const reply = (status: number, headers = {}, body?: object) => {
    emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
    emit('didReceiveNetworkData', [id, JSON.stringify(body) ?? '']);
    emit('didCompleteNetworkResponse', [id, '', false]);
  };
  const fail = () => emit('didCompleteNetworkResponse', [id, 'Connection lost', false]);
  if (!phone.online) return fail();

  tus.requests.push(request);
  const upload = tus.uploads.get(request.url);
  const fault = tus.fault(request);
  if (typeof fault === 'object') return reply(fault.status, {}, fault.body);
  if (!upload) return reply(404);
  if (request.method === 'PATCH') {
    if (Number(request.headers['upload-offset']) !== upload.bytes.length) return reply(409);
    const arrived = request.bytes.subarray(0, request.bytes.length / (fault ? 2 : 1));
    upload.bytes = Buffer.concat([upload.bytes, arrived]);
    emit('didSendNetworkData', [id, arrived.length, request.bytes.length]);
  }
  if (fault === 'drop') fail();
  if (fault) return;
  reply(200, { 'Upload-Offset': `${upload.bytes.length}`, 'Upload-Length': `${upload.size}` });
}

/** Puts React Native's own XMLHttpRequest in place, down to its calls into each native module. */
export function connectUploads() {
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

  function accept(id: number, method: string, url: string, headers: object, base64 = '') {
    const request = { method, url, headers: { ...headers }, bytes: Buffer.from(base64, 'base64') };
    setTimeout(() => serve(id, request, (event, args) => DeviceEventEmitter.emit(event, args)), 10);
  }
  let lastId = 0;
  const ios = ({ method, url, headers, data }, created) => {
    created(++lastId);
    accept(lastId, method, url, headers, data.base64);
  };
  const android = (method, url, id, headers, data) =>
    accept(id, method, url, Object.fromEntries(headers), data.base64);
  NativeModules.Networking.sendRequest.mockImplementation(Platform.OS === 'ios' ? ios : android);
  NativeModules.Networking.abortRequest.mockImplementation(() => tus.aborted++);
}

/** Makes the gallery give a video of random bytes next, as the picker's copy in the cache. */
export function putVideoInGallery({ size = 1000, bytes = randomBytes(size), ...asset } = {}) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, `${randomUUID()}.mp4`);
  file.create();
  file.write(new Uint8Array(bytes));
  phone.picked = { uri: file.uri, fileName: 'scene.mp4', duration: 30_000, ...asset };
  return bytes;
}

beforeEach(() => {
  Object.assign(tus, fresh());
  api.on('startUpload', ({ body }) => {
    const uploadUrl = `https://api.example.com/uploads/${randomUUID()}`;
    tus.uploads.set(uploadUrl, { size: body.size, bytes: Buffer.alloc(0) });
    return { uploadUrl };
  });
});
