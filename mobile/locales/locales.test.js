import { files as arabicFiles } from './ar';
import { files as englishFiles } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (node, path) =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));

const wordsOf = (files) =>
  Object.fromEntries(files.keys().flatMap((file) => flatten(files(file), file)));

const english = wordsOf(englishFiles);
const arabic = wordsOf(arabicFiles);

const plurals = Object.keys(english)
  .filter((key) => key.endsWith('_other') && key.replace(/other$/, 'one') in english)
  .map((key) => key.replace(PLURAL_SUFFIX, ''));
const singulars = Object.keys(english).filter(
  (key) => !plurals.includes(key.replace(PLURAL_SUFFIX, '')),
);

test('Arabic has every key of English and no other, with all six forms of each plural', () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const expected = [
    ...singulars,
    ...plurals.flatMap((key) => forms.map((form) => `${key}_${form}`)),
  ];
  expect(Object.keys(arabic).sort()).toEqual(expected.sort());
});

test('both languages put the same values into a sentence', () => {
  const valuesIn = (words, key) => [...new Set(words[key]?.match(/(?<=\{\{)\w+/g))].sort().join();
  const keys = [...singulars, ...plurals.map((key) => `${key}_other`)];
  expect(keys.filter((key) => valuesIn(english, key) !== valuesIn(arabic, key))).toEqual([]);
});
