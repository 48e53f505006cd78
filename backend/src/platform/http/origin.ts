import type { FastifyRequest } from 'fastify';

import type { Settings } from '../settings';

/** What absolute URLs in a reply start with. It has no trailing slash. */
export const publicOrigin = (settings: Settings, request: FastifyRequest): string =>
  settings.publicUrl ?? `${request.protocol}://${request.host}`;
