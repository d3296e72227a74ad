import { forEveryWrite, isRequestTo } from './harness/writes.js';

const SETTLE = '**/idempotency-keys/settle';

/** Lets the first request to `route` reach the server, and drops its reply. Resolves once it has. */
async function dropFirstReply(page, route) {
  let isFirst = true;
  let onDropped;
  const dropped = new Promise((resolve) => (onDropped = resolve));
  await page.route('**/*', async (call) => {
    if (!isFirst || !isRequestTo(route, call.request())) return call.fallback();
    isFirst = false;
    await call.fetch();
    await call.abort();
    onDropped();
  });
  return { dropped };
}

forEveryWrite('a lost reply', async ({ route, repeatable, app, button, act, told, check }) => {
  const { page } = app;
  const { dropped } = await dropFirstReply(page, route);
  let isCutOff = true;
  await page.route(SETTLE, (call) => (isCutOff ? call.abort() : call.fallback()));
  await (act ? act() : button.click());
  if (!repeatable) {
    await page.getByTestId('write-unknown').last().waitFor();
    isCutOff = false;
    await page.getByTestId('write-unknown').last().getByRole('button').dispatchEvent('click');
  }
  await told();
  await dropped;
  await check();
});
