import type { QueueOptions } from 'pg-boss';

import type { Db } from '../database/database';

/** A kind of job. Payloads are stored, so they hold nothing personal. */
export interface Job<Payload extends object> {
  name: string;
  /** pg-boss's retries, expiry and heartbeat. */
  options: QueueOptions;
  /** Only carries the type. */
  payload?: Payload;
}

export interface JobRun {
  /** Aborts when the job expires, another worker takes it over, or this worker stops. */
  signal: AbortSignal;
  retryCount: number;
}

export interface JobHandler {
  job: Job<object>;
  /** Also enqueues it on this schedule, with an empty payload. */
  cron?: string;
  run(payload: object, run: JobRun): Promise<unknown>;
}

export interface Jobs {
  /** The job exists only if `tx` commits. */
  enqueue<Payload extends object>(
    tx: Db,
    job: Job<Payload>,
    payload: NoInfer<Payload>,
    options?: { startAfterSec?: number },
  ): Promise<void>;
}

export const defineJob = <Payload extends object = Record<string, never>>(
  name: string,
  options: QueueOptions = {},
): Job<Payload> => ({ name, options });

/** A worker runs one job of each kind at a time. Throwing retries it. */
export const handleJob = <Payload extends object>(
  job: Job<Payload>,
  run: (payload: Payload, run: JobRun) => Promise<unknown>,
  schedule: { cron?: string } = {},
): JobHandler => ({ job, run, ...schedule });
