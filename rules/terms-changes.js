import { termsDifferences } from './terms.js';

/** The least part of terms that, laid over `before`, gives `after`. */
export function changesBetween(before, after) {
  const changes = {};
  for (const { path, after: value } of termsDifferences(before, after)) {
    const keys = path.split('.');
    const group = keys.slice(0, -1).reduce((outer, key) => (outer[key] ??= {}), changes);
    group[keys.at(-1)] = value;
  }
  return changes;
}
