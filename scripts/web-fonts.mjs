// The fonts as a browser should fetch them: WOFF2, and only the glyphs that the app can show.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => String.fromCodePoint(from + index)).join('');

// Latin to Arabic, then punctuation and signs, then Arabic's joined forms. The browser's own fonts
// show the rest, such as the Devanagari that is most of Poppins.
const LETTERS = range(0x20, 0x8ff) + range(0x1e00, 0x25ff) + range(0xfb00, 0xfeff);

const matchesIn = (code, pattern) => [...code.matchAll(pattern)].map(([, found]) => found);

/** The icons whose names stand in quotes in `code`, each with its outline. */
function iconsNamedIn(code) {
  const words = new Set(matchesIn(code, /(?<=['"])([a-z][a-z\d-]*)(?=['"])/g));
  return Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
}

/** Writes into `folder` the fonts and icons that the `sources` use, for metro.config.js to find. */
export async function writeWebFonts(folder, sources) {
  const code = sources.map((file) => readFileSync(file, 'utf8')).join('\n');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  async function slim(font, text) {
    const copy = await subsetFont(readFileSync(font), text, { targetFormat: 'woff2' });
    writeFileSync(join(folder, `${basename(font, '.ttf')}.woff2`), copy);
  }

  for (const face of matchesIn(code, /'(@expo-google-fonts\/[^']+)'/g)) {
    const entry = require.resolve(face);
    const [file] = matchesIn(readFileSync(entry, 'utf8'), /'([^']+\.ttf)'/g);
    await slim(join(dirname(entry), file), LETTERS);
  }

  const icons = iconsNamedIn(code);
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(icons)));
  const glyphs = String.fromCodePoint(...icons.map(([, codePoint]) => codePoint));
  await slim(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`), glyphs);
}
