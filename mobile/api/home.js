import { noop } from '@tanstack/react-query';
import { useSession } from '../stores/session';
import { markReadAhead, queryClient } from './cache';
import { queryOf } from './hooks';

// What Home and its tab bar read, most needed first, as a browser sends only six at a time.
const PUBLIC_READS = [['/products', { featured: true }], ['/categories'], ['/shop']];
const OWN_READS = [
  ['/rewards'],
  ['/rewards/way-up'],
  ['/cart'],
  ['/rewards/buy-again'],
  ['/notifications'],
];

/** Starts Home's requests before Home is drawn. */
export function readHomeAhead() {
  markReadAhead(true);
  const reads = useSession.getState().token ? [...PUBLIC_READS, ...OWN_READS] : PUBLIC_READS;
  for (const read of reads) queryClient.query(queryOf(...read)).catch(noop);
}
