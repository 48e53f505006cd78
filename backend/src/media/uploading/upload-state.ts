import type { UploadState, VideoFailure } from '@microdrama/contract';
import { eq } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { episodes } from '../../studio/tables';

export type Outcome = Exclude<UploadState, 'failed'> | { failed: VideoFailure };

/** Says how an episode's newest upload stands. The caller holds the episode's lock. */
export async function setUploadState(tx: Db, episodeId: string, state: Outcome): Promise<void> {
  await tx
    .update(episodes)
    .set(
      typeof state === 'string'
        ? { uploadState: state, failureCode: null }
        : { uploadState: 'failed', failureCode: state.failed },
    )
    .where(eq(episodes.id, episodeId));
}
