import { forbidden, unauthorised } from './errors.js';

/** A route is for the signed in, unless it says `config.access` or is under /staff/. */
export const accessOf = ({ url, config }) =>
  config?.access ?? (url.startsWith('/staff/') ? 'staff' : 'shopper');

export const PUBLIC = { access: 'public' };

export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Guards every route that `app` gains from here on, and sets `request.user`. */
export function guardRoutes(app, userOfToken) {
  app.decorateRequest('user', null);
  // For a public route whose answer depends on who asks.
  app.decorateRequest('userIfSignedIn', function userIfSignedIn() {
    const token = bearerToken(this);
    return token && userOfToken(token);
  });

  const requireRole = (access) => async (request) => {
    request.user = await request.userIfSignedIn();
    if (!request.user) throw unauthorised('not_signed_in', 'Sign in first.');
    if (access === 'staff' && request.user.role !== 'staff') {
      throw forbidden('staff_only', 'Only staff may do this.');
    }
  };

  app.addHook('onRoute', (route) => {
    const access = accessOf(route);
    if (access === 'public') return;
    const writes = route.method !== 'GET' && !route.config?.readOnly;
    if (route.url.startsWith('/staff/') && writes && !route.config?.logAs) {
      throw new Error(`${route.method} ${route.url} needs config.logAs for the staff log.`);
    }
    route.schema = { ...route.schema, security: [{ session: [] }] };
    route.onRequest = [route.onRequest ?? [], requireRole(access)].flat();
  });
}

export function requireSomeoneElse(staff, userId) {
  if (staff.id === userId)
    throw forbidden('own_account', 'Ask a colleague: this is your own account.');
}

/** Email addresses are free, so an account moves no money until it has proved a phone. */
export function requirePhone(user) {
  if (!user.phone) throw forbidden('phone_required', 'Verify a phone number first.');
}
