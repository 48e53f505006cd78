import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;

/**
 * On close, lets open requests finish and then drops every connection. Node alone would wait for
 * each kept-alive connection to time out.
 */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  let open = 0;
  let closing = false;

  function finished() {
    open -= 1;
    if (closing && open === 0) server.closeAllConnections();
  }

  server.on('request', (_request, response) => {
    open += 1;
    response.on('close', finished);
  });

  app.addHook('preClose', (done) => {
    closing = true;
    setTimeout(() => server.closeAllConnections(), open === 0 ? 0 : GRACE_MS).unref();
    done();
  });
}
