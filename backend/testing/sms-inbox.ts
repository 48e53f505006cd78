import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type SmsInbox = Awaited<ReturnType<typeof startSmsInbox>>;

/** An operator's SMS gateway on loopback. Set `mode` to make it refuse or never answer. */
export async function startSmsInbox() {
  const messages: { to: string; text: string }[] = [];
  const server = createServer(async (request, response) => {
    const message = (await json(request)) as (typeof messages)[number];
    if (inbox.mode === 'hang') return;
    if (inbox.mode === 'deliver') messages.push(message);
    response.writeHead(inbox.mode === 'deliver' ? 204 : 503).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const inbox = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`,
    mode: 'deliver' as 'deliver' | 'refuse' | 'hang',
    messages,
    codeFor(phone: string): string {
      const code = messages.findLast(({ to }) => to === phone)?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error('No code was sent to that number');
      return code;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return inbox;
}
