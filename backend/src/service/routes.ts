import { setTimeout } from 'node:timers/promises';

import { Refusal } from '@microdrama/contract';
import type { FastifyInstance } from 'fastify';

import { router } from '../platform/http/router';
import type { Services } from '../platform/services';
import { openApiDocument } from './openapi';

const HEALTH_TIMEOUT_MS = 5000;

export function registerServiceRoutes(app: FastifyInstance, services: Services): void {
  router(app, services)('health', async () => {
    // A database that hangs is as unhealthy as one that refuses.
    const answer = await Promise.race([
      services.runStatement({ name: 'health', text: 'select 1' }, []),
      setTimeout(HEALTH_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    if (!answer) throw new Refusal('unavailable');
    return { status: 'ok' as const };
  });

  let document: object | undefined;
  app.get('/openapi.json', () => (document ??= openApiDocument()));
}
