import { createHmac, hash } from 'node:crypto';

export const digest = (text) => hash('sha256', text, 'base64url');

/** For values that are few enough to guess, such as phone numbers and codes. */
export const keyedDigest = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('base64url');
