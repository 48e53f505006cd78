import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createLog } from './log';

function logged(...args: unknown[]) {
  let line = '';
  createLog('info', { write: (text) => (line = text) }).error(...args);
  return line;
}

test('a failed query is logged by its cause, without its values or its row', () => {
  const cause = Object.assign(new Error('duplicate key'), { code: '23505', detail: '(asha_k)' });
  const err = new DrizzleQueryError('insert into profiles', ['asha_k'], cause);
  for (const line of [logged({ err }, 'Failed'), logged({ err }), logged(err)]) {
    expect(JSON.parse(line)).toMatchObject({ level: 'error', err: { code: '23505' } });
    expect(line).not.toContain('asha_k');
  }
});

test.each([
  '+919876543210',
  'asha@example.com',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln',
  '0b9f7c52-6d1e-4a55-9a43-3f1f0c8e7d21',
])('%s is taken out of an error and its cause', (personal) => {
  const err = new Error(`No ${personal}`, { cause: new Error(`Bad ${personal}`) });
  const line = logged({ err }, 'Failed');
  expect(line).not.toContain(personal);
  expect(JSON.parse(line).err.cause.message).toBe('Bad [removed]');
});
