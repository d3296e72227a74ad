// Makes the demo's pictures from Microsoft's Fluent emoji (MIT) and our own drawings.
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { PICTURES, pictureFile, pictureViews, readDemoProducts } from '../server/demo/products.js';
import { reencode } from '../server/media/encoding.js';
import { drawing } from './demo-drawings.mjs';

const SIDE = 720;
const ART_SIDE = 460;
const CLOSE_UP_SIDE = 640;

function artwork(picture) {
  const [name, hue = 0] = picture.split(' ');
  const svg = drawing(name, Number(hue));
  if (svg) return sharp(Buffer.from(svg));
  const codePoints = [...name].map((part) => part.codePointAt(0).toString(16)).join('-');
  return sharp(`node_modules/@lobehub/fluent-emoji-3d/assets/${codePoints}.webp`).modulate({
    hue: Number(hue),
  });
}

const backdrop = (hue, hasShadow) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <radialGradient id="light" r=".75"><stop stop-color="#fff"/><stop offset="1" stop-color="hsl(${hue},70%,91%)"/></radialGradient>
    <radialGradient id="shade"><stop stop-color="hsl(${hue},40%,35%)" stop-opacity=".22"/><stop offset="1" stop-color="hsl(${hue},40%,35%)" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    ${hasShadow ? '<ellipse cx="50%" cy="84%" rx="30%" ry="4%" fill="url(#shade)"/>' : ''}
  </svg>`);

async function photograph(picture, view, hue) {
  const isCloseUp = view === 'close';
  const input = await artwork(picture)
    .resize(isCloseUp ? CLOSE_UP_SIDE : ART_SIDE)
    .png()
    .toBuffer();
  return sharp(backdrop(hue, !isCloseUp))
    .composite([{ input }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

const products = readDemoProducts();
const categories = [...new Set(products.map(({ category }) => category))];
const hueOf = ({ category }) => (265 + 47 * categories.indexOf(category)) % 360;

// All are drawn first, because the server's encoder stops sharp from reading SVG.
const shots = await Promise.all(
  products.flatMap((product) =>
    pictureViews(product).map(async (view) => ({
      sku: product.sku,
      view,
      bytes: await photograph(product.picture, view, hueOf(product)),
    })),
  ),
);

const folder = fileURLToPath(PICTURES);
const draft = 'dist/demo-draft';
mkdirSync(draft, { recursive: true });
await Promise.all(
  shots.map(async ({ sku, view, bytes }) => {
    for (const [size, file] of Object.entries(await reencode(bytes))) {
      writeFileSync(`${draft}/${pictureFile(sku, view, size)}`, file);
    }
  }),
);
rmSync(folder, { recursive: true, force: true });
renameSync(draft, folder);
