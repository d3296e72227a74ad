import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { LOCALES } from '../../rules/choices.js';
import { openScene } from './camera.js';
import { demoCast } from './cast.js';
import { SCENES } from './scenes.js';

const FOLDER = 'docs/screenshots';
const SHOWN = ['home', 'product-campaign', 'rewards-guard', 'receipt-pending'];
const SCALE = 1.25;
const [WIDTH, HEIGHT, GAP, CORNER] = [392, 848, 24, 28].map((points) => points * SCALE);

const rounded = (paint) =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${CORNER}" ${paint}/></svg>`,
  );

async function phone(shop, cast, name, language) {
  const scene = { ...SCENES.find((one) => one.name === name), as: 'guard' };
  const size = { width: WIDTH / SCALE, height: HEIGHT / SCALE, deviceScaleFactor: SCALE };
  const { page, context } = await openScene(shop, cast, scene, { language, ...size });
  const picture = await page.screenshot();
  await context.close();
  return sharp(picture)
    .composite([
      { input: rounded('fill="none" stroke="#CDBFDB" stroke-width="3"') },
      { input: rounded(''), blend: 'dest-in' },
    ])
    .toBuffer();
}

/** Draws the README's pictures: four screens of the demo's Guard, in each language's order. */
export async function drawStrips(shop) {
  const cast = await demoCast(shop);
  mkdirSync(FOLDER, { recursive: true });
  for (const language of LOCALES) {
    const phones = await Promise.all(SHOWN.map((name) => phone(shop, cast, name, language)));
    if (language === 'ar') phones.reverse();
    const width = phones.length * (WIDTH + GAP) - GAP;
    await sharp({ create: { width, height: HEIGHT, channels: 4, background: '#0000' } })
      .composite(phones.map((input, index) => ({ input, top: 0, left: index * (WIDTH + GAP) })))
      .png({ palette: true, effort: 10 })
      .toFile(`${FOLDER}/${language}.png`);
  }
}
