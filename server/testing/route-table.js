import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '../app.js';
import { demoClockRoutes } from '../demo/clock.js';

// Fastify announces each new instance here, before it has any route.
const CREATED = 'fastify.initialization';

/** A server over `shop` with the demo's routes too, and every route that it registered. */
export async function routeTable(shop) {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method: methods, url, config }) => {
      for (const method of [methods].flat())
        routes.push({ name: `${method} ${url}`, method, url, config });
    });
  subscribe(CREATED, watch);
  const app = await buildApp(shop, [demoClockRoutes]).finally(() => unsubscribe(CREATED, watch));
  await app.ready();
  return { app, routes };
}
