import assert from 'node:assert/strict';
import { forEveryWrite, isRequestTo, writeLists } from './harness/writes.js';

const BETWEEN_TAPS_MS = 200;

const committingRoutes = writeLists
  .flatMap((list) => list.default)
  .filter(({ repeatable }) => !repeatable)
  .map(({ route }) => route);

forEveryWrite('a double tap', async ({ route, app, button, act, told, check }) => {
  const { page } = app;
  const sent = [];
  page.on('request', (request) => {
    const known = [route, ...committingRoutes].find((one) => isRequestTo(one, request));
    if (known) sent.push(known);
  });
  if (button) {
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    await button.evaluate(tapTwice, [x + width / 2, y + height / 2, BETWEEN_TAPS_MS]);
  } else await act();
  await told();
  await check();
  assert.equal(sent.filter((one) => one === route).length, 1);
  assert.deepEqual(sent, [...new Set(sent)]);
});

async function tapTwice(button, [x, y, gapMs]) {
  while (button.matches(':disabled, [aria-disabled=true]'))
    await new Promise(requestAnimationFrame);
  // Made now, so that a slow machine cannot stretch the gap between the taps' times.
  const second = new MouseEvent('click', { bubbles: true, cancelable: true });
  button.click();
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  document.elementFromPoint(x, y).closest('button:enabled')?.dispatchEvent(second);
}
