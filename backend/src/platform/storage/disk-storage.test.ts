import { rm } from 'node:fs/promises';

import { afterAll, describe } from 'vitest';

import { scratchDir } from '../../../testing/scratch';
import { behavesAsStorage } from '../../../testing/storage-behaviour';
import { diskStorage } from './disk-storage';

const root = scratchDir();
afterAll(() => rm(root, { recursive: true }));

describe('storage on disk', () => behavesAsStorage(() => diskStorage(root)));
