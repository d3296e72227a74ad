import { readFileSync, readdirSync } from 'node:fs';

const SCREENS = new URL('../../mobile/screens/', import.meta.url);

// Read as text, because a routes.js may import a screen, which Node cannot load.
const routesIn = (file) =>
  [
    ...readFileSync(new URL(file, SCREENS), 'utf8').matchAll(
      /name: '(\w+)'(?:,\s+path: '(.*?)')?/g,
    ),
  ].map(([, name, path]) => [name, path]);

/** The path of every screen, by its name. */
export const ROUTES = Object.fromEntries(
  readdirSync(SCREENS, { recursive: true })
    .filter((file) => file.endsWith('routes.js'))
    .flatMap(routesIn),
);

export function pathOf(screen, params = {}) {
  const query = new URLSearchParams(params);
  const path = ROUTES[screen].replace(/\/:(\w+)\??/g, (_, name) => {
    query.delete(name);
    return params[name] ? `/${params[name]}` : '';
  });
  return query.size > 0 ? `${path}?${query}` : path;
}
