import assert from 'node:assert/strict';
import { audit, describeMismatch } from '../audit/audit.js';

export async function assertBooksAgree(db) {
  const mismatches = [];
  await audit(db, (mismatch) => mismatches.push(describeMismatch(mismatch)));
  assert.deepEqual(mismatches, []);
}
