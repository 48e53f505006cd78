import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { startBackend } from '../src/backend';
import { encodeVideo } from '../src/media/encoding/encode-video';
import { standInEncoder } from '../src/media/stand-in-encoder';
import { createServer } from '../src/platform/http/server';
import { createLog } from '../src/platform/log';
import { type Environment, readSettings } from '../src/platform/settings';
import type { Encoder } from '../src/platform/storage/encoder';
import type { Storage } from '../src/platform/storage/storage';
import { REVIEWER_PHONE } from './api-client';
import { scratchDir } from './scratch';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const bundled = {
  migrationsDir: beside('../migrations'),
  samplesDir: beside('../samples'),
  webDir: beside('../../mobile/dist'),
};

export interface TestBackendOptions {
  env?: Environment;
  worker?: boolean;
  samples?: boolean;
  /** The stand-in's, the default, gives the 64-second sample video with no delay. */
  encoder?: 'stand-in' | 'ffmpeg' | Encoder;
  storage?: (real: Storage) => Storage;
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** The whole backend in this process: on PostgreSQL, or as the stand-in if TEST_DATABASE says so. */
export async function startTestBackend(options: TestBackendOptions = {}) {
  const { env, worker = true, samples = false, encoder = 'stand-in' } = options;
  const scratch = scratchDir();
  const settings = readSettings(
    { PORT: '0', DATA_DIR: join(scratch, 'data'), REVIEWER_PHONES: REVIEWER_PHONE, ...env },
    process.env.TEST_DATABASE === 'stand-in' ? 'stand-in' : 'serve',
  );

  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      // The cause of an unexpected 500 would otherwise be lost.
      if (line.includes('A request failed')) process.stderr.write(line);
    },
  });
  const codes = new Map<string, string | undefined>();
  const sms = {
    async send({ to, text }: { to: string; text: string }) {
      codes.set(to, text.match(/\d{6}/)?.[0]);
    },
  };
  const encoders = { 'stand-in': standInEncoder(bundled.samplesDir, 0), ffmpeg: encodeVideo };

  const app = await createServer(settings, log);
  const routes: { method: string; url: string }[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    routes.push(...[method].flat().map((one) => ({ method: one, url })));
  });

  const backend = await startBackend({
    settings,
    bundled,
    log,
    app,
    worker,
    samples,
    wrapStorage: options.storage,
    replace: {
      encoder: typeof encoder === 'string' ? encoders[encoder] : encoder,
      ...(!settings.smsWebhookUrl && { sms }),
    },
  });
  const { services } = backend;

  return {
    url: backend.url ?? '',
    app,
    services,
    routes,
    logLines,
    mediaDir: join(services.scratchDir, '../media'),
    codeFor(phone: string): string {
      const code = codes.get(phone);
      if (!code) throw new Error('No code was sent to that number');
      return code;
    },
    async stop() {
      await backend.stop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
