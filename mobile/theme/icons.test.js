import Ionicons from '@expo/vector-icons/Ionicons';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import icons from './icons.json';

const MOBILE = join(__dirname, '..');
const NAMED_ICON = /(?:\bicon|<Icon(?:Tile)?\s+name)(?:="|: ')([a-z-]+)['"]/g;

test('every listed icon is an Ionicon', () => {
  expect(icons.filter((name) => !(name in Ionicons.glyphMap))).toEqual([]);
});

// <Icon> itself reports a name that is chosen as the app runs.
test('every icon that the source names is in theme/icons.json', () => {
  const named = readdirSync(MOBILE, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) =>
      [...readFileSync(join(MOBILE, file), 'utf8').matchAll(NAMED_ICON)].map(([, name]) => ({
        file,
        name,
      })),
    );
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter(({ name }) => !icons.includes(name))).toEqual([]);
});
