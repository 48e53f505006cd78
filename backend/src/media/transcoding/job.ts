import { defineJob } from '../../platform/jobs/job';
import { persistently } from '../purge';

export const transcodeJob = defineJob<{ uploadId: string }>('transcode', persistently);
