import type { Logger } from 'pino';

import type { Db, RunStatement } from './database/database';
import type { Authenticator } from './http/caller';
import type { Jobs } from './jobs/job';
import type { Secrets } from './secrets';
import type { Settings } from './settings';
import type { SmsGateway } from './sms/gateway';
import type { Encoder } from './storage/encoder';
import type { Storage } from './storage/storage';

/** All that a feature may use. Only what stands behind these differs between the ways to run. */
export interface Services {
  settings: Settings;
  log: Logger;
  db: Db;
  runStatement: RunStatement;
  jobs: Jobs;
  secrets: Secrets;
  auth: Authenticator;
  sms: SmsGateway;
  storage: Storage;
  encoder: Encoder;
  /** For files that a job or a request needs only while it runs. */
  scratchDir: string;
}
