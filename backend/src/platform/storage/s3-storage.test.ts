import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { s3Storage } from './s3-storage';

// A real S3 server is used in many-machines.s3.test.ts. These are faults that it cannot be asked for.
async function storageOn(answer, timeoutMs) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const endpoint = `http://127.0.0.1:${server.address().port}`;
  const keys = { accessKeyId: 'test', secretAccessKey: 'test' };
  return s3Storage({ bucket: 'media', region: 'us-east-1', endpoint, ...keys }, timeoutMs);
}

it('gives up on a server that never answers', async () => {
  const storage = await storageOn(() => {}, 100);
  await expect(storage.put('a/b', Buffer.from('x'))).rejects.toThrow(/timed out/);
});

it('gives up on a file that stops arriving', async () => {
  const stall = (_request, response) => response.writeHead(200, { 'content-length': 9 }).write('x');
  await expect((await storageOn(stall, 200)).get('a/b')).rejects.toThrow(/abort/i);
});

it('fails a removal that the server answers with 200 but does not carry out', async () => {
  const bodies = {
    GET: '<ListBucketResult><Contents><Key>a/b</Key></Contents></ListBucketResult>',
    POST: '<DeleteResult><Error><Key>a/b</Key><Code>AccessDenied</Code></Error></DeleteResult>',
  };
  const storage = await storageOn((request, response) => response.end(bodies[request.method]));
  await expect(storage.remove('a')).rejects.toThrow('AccessDenied');
});
