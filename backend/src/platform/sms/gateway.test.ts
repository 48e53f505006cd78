import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { webhookGateway } from './gateway';

const message = { to: '+919876543210', text: 'Hello' };

async function hostOf(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

test('credentials in the address are sent as basic authentication', async () => {
  let authorization;
  const host = await hostOf((request, response) => {
    authorization = request.headers.authorization;
    response.end();
  });
  await webhookGateway(`http://drama:p%40ss@${host}/send`).send(message);
  expect(authorization).toBe(`Basic ${btoa('drama:p@ss')}`);
});

test('a redirect is a failure, not a delivery', async () => {
  const host = await hostOf((request, response) => {
    response.writeHead(request.url === '/send' ? 302 : 200, { location: '/login' }).end();
  });
  await expect(webhookGateway(`http://${host}/send`).send(message)).rejects.toThrow();
});
