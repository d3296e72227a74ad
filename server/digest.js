import { createHash, createHmac } from 'node:crypto';

export const digest = (text) => createHash('sha256').update(text).digest('base64url');

/** For values that are few enough to guess, such as phone numbers and codes. */
export const keyedDigest = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('base64url');
