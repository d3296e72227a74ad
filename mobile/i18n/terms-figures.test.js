import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { FIRST_TERMS } from '../../rules/terms.fixture.js';

const read = (file) => readFileSync(file, 'utf8');

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .map((file) => join(folder, file))
    .filter((file) => pattern.test(file) && !/\.test\.js$|\/testing\//.test(file));

const leavesOf = (node) =>
  typeof node === 'object' ? Object.values(node).flatMap(leavesOf) : [node];

/** The app's own files, and every file of rules/ that they lead to. */
function bundledFiles() {
  const files = new Set(filesIn('mobile', /\.m?js$/));
  for (const file of files) {
    for (const [, path] of read(file).matchAll(/from '(\.[^']*\.js)'/g))
      files.add(join(dirname(file), path));
  }
  return [...files];
}

test('no file in the bundle gives a figure of the terms a value', () => {
  const { tiers, bonuses, welcomeDiscount } = FIRST_TERMS;
  const names = [tiers.scout, bonuses, welcomeDiscount].flatMap(Object.keys);
  const givenAValue = new RegExp(`\\b(${names.join('|')}|milestoneMinimumAed): '?[1-9]`);
  const files = bundledFiles();
  expect(files).toContain('rules/standing.js');
  expect(files.filter((file) => givenAValue.test(read(file)))).toEqual([]);
});

test('no sentence spells out a figure of the terms', () => {
  const figures = leavesOf(FIRST_TERMS).map(Number).filter(Boolean);
  const withUnit = /(\d[\d,.]*)\s?(?:points?|days?|AED|%|×|نقط|نقاط|يوم|أيام|درهم|د\.إ)/g;
  const hasFigure = (sentence) =>
    [...sentence.matchAll(withUnit)].some(([, digits]) =>
      figures.includes(+digits.replace(',', '')),
    );
  const shoppers = filesIn('mobile/locales', /\.json$/).filter((file) => !file.includes('/staff'));
  const sentences = shoppers.flatMap((file) => leavesOf(JSON.parse(read(file))));
  expect(sentences.filter(hasFigure)).toEqual([]);
});
