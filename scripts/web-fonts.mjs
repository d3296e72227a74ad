// The fonts as a browser should fetch them: WOFF2, and only the glyphs that the app can show.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// Those of mobile/theme/type.js. A face that is missing here is served whole.
const FACES = [
  'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular',
  'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold',
  'league-spartan/700Bold/LeagueSpartan_700Bold',
  'poppins/400Regular/Poppins_400Regular',
  'poppins/600SemiBold/Poppins_600SemiBold',
];

const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => String.fromCodePoint(from + index)).join('');

// Latin to Arabic, then punctuation and signs, then Arabic's joined forms. The browser's own fonts
// show the rest, such as the Devanagari that is most of Poppins.
const LETTERS = range(0x20, 0x8ff) + range(0x1e00, 0x25ff) + range(0xfb00, 0xfeff);

/** Writes the fonts into `folder`, for metro.config.js to find, and the icons' names last. */
export async function writeWebFonts(folder) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  async function slim(font, text) {
    const whole = readFileSync(require.resolve(`${font}.ttf`));
    const copy = await subsetFont(whole, text, { targetFormat: 'woff2' });
    writeFileSync(join(folder, `${basename(font)}.woff2`), copy);
  }

  for (const face of FACES) await slim(`@expo-google-fonts/${face}`, LETTERS);

  const codePoints = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const icons = require('../mobile/theme/icons.json');
  const glyphs = icons.map((name) => String.fromCodePoint(codePoints[name]));
  await slim(`${IONICONS}/Fonts/Ionicons`, glyphs.join(''));
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(codePoints, icons));
}
