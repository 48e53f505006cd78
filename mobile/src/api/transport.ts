import {
  type ErrorBody,
  isErrorCode,
  limits,
  type RouteCall,
  type RouteName,
  routePath,
  type RouteReply,
  routes,
  type RouteSpec,
  SERVER_TIME_HEADER,
} from '@microdrama/contract';

import { RequestFailure } from './failure';
import type { ServerClock } from './server-clock';

export interface FileBody {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

export type Call<Name extends RouteName> = RouteCall<Name> & {
  signal?: AbortSignal;
  file?: FileBody;
};

/** The call can be left out for a route that needs neither parameters nor a body. */
export type Requester = <Name extends RouteName>(
  name: Name,
  ...call: object extends Call<Name> ? [call?: Call<Name>] : [call: Call<Name>]
) => Promise<RouteReply<Name>>;

export type AnyCall = Parameters<typeof routePath>[1] & {
  body?: unknown;
  signal?: AbortSignal;
  file?: FileBody;
};

export type Transport = (name: RouteName, call: AnyCall, accessToken?: string) => Promise<unknown>;

const FILE_TIMEOUT_SEC = 120;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Anything but the API's own reply (a proxy's page, a Wi-Fi login) counts as `unavailable`. */
function readReply(route: RouteSpec, status: number, text: string): unknown {
  if (status === 204 && !route.reply) return undefined;
  const body = parseJson(text);
  if (status < 300 && route.reply && body) return body;
  const error = (body as Partial<ErrorBody> | null | undefined)?.error;
  if (!isErrorCode(error?.code)) throw new RequestFailure('unavailable');
  const { code, message: _english, ...details } = error;
  throw new RequestFailure(code, details);
}

/** One HTTP exchange, with a time limit. */
export function createTransport(
  address: string,
  clock: ServerClock,
  send: (url: string, init: RequestInit) => Promise<Response>,
): Transport {
  return async (name, call, accessToken) => {
    const route: RouteSpec = routes[name];
    const { file, signal } = call;
    const json = call.body === undefined ? undefined : JSON.stringify(call.body);
    const contentType = file?.contentType ?? (json && 'application/json');

    const exchange = new AbortController();
    const abort = () => exchange.abort();
    const timer = setTimeout(abort, 1000 * (file ? FILE_TIMEOUT_SEC : limits.requestTimeoutSec));
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    let status: number;
    let text: string;
    try {
      const sentAt = clock.deviceNow();
      const response = await send(address + routePath(name, call), {
        method: route.method,
        headers: {
          ...(contentType && { 'content-type': contentType }),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: file?.bytes ?? json,
        signal: exchange.signal,
      });
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      if (serverTime > 0) clock.observe(serverTime, sentAt);
      status = response.status;
      text = await response.text();
    } catch (error) {
      if (signal?.aborted) throw error;
      throw new RequestFailure(exchange.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    return readReply(route, status, text);
  };
}
