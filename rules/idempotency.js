import { DAY_MS } from './time.js';

/** How long the server honours an Idempotency-Key. */
export const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;
