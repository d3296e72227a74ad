import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { until } from '../../server/testing/until.js';

/** Asserts that `read()` comes to give `expected`, as a page draws some time after an action. */
export async function eventually(read, expected = true) {
  let actual;
  const matches = async () => isDeepStrictEqual((actual = await read()), expected);
  await until(`${read} gives what is expected`, matches).catch((error) => {
    assert.deepEqual(actual, expected, `${error.message} It last gave ${JSON.stringify(actual)}.`);
  });
}
