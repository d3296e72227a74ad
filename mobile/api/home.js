import { noop } from '@tanstack/react-query';
import { markReadAhead, queryClient } from './cache';
import { queryOf } from './hooks';

// What Home and its tab bar read, most needed first, as a browser sends only six at a time.
const READS = [
  ['/products', { featured: true }],
  ['/categories'],
  ['/rewards'],
  ['/shop'],
  ['/cart'],
  ['/notifications'],
];

/** Asks for Home's answers before there is a Home to ask. */
export function readHomeAhead() {
  markReadAhead(true);
  for (const read of READS) queryClient.query(queryOf(...read)).catch(noop);
}
