import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { failureCode } from '../database/failures';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';

/**
 * A busy Node accepts one connection for each turn of its loop, so a crowd that connects at once
 * overflows its usual 511. The system cuts this to its own limit.
 */
const WAITING_CONNECTIONS = 65_535;

/** Gives the origin at which this machine reaches the server. */
export async function listen(app: FastifyInstance, { host, port, tls }: Settings): Promise<string> {
  await app.listen({ host, port, backlog: WAITING_CONNECTIONS }).catch((error: unknown) => {
    const badHost = `HOST ${host} is not an address of this machine`;
    const problems: Record<string, string> = {
      EADDRINUSE: `Port ${port} is in use. Stop the program that has it, or set PORT`,
      EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above`,
      EADDRNOTAVAIL: badHost,
      ENOTFOUND: badHost,
      EAI_AGAIN: badHost,
    };
    const problem = problems[failureCode(error) ?? ''];
    throw problem ? new StartupError(problem) : error;
  });
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host.replace(/.*:.*/, '[$&]');
  return `${tls ? 'https' : 'http'}://${name}:${(app.server.address() as AddressInfo).port}`;
}
