import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { againstRule } from '../http/errors.js';

const SIDES = { full: 1600, thumb: 400 };
export const SIZES = Object.keys(SIDES);
const MAX_SIDE = 16_384;
/** The app shrinks its photos to less than this. */
const SMALL_PIXELS = 3e6;
const APART = fileURLToPath(new URL('encode-apart.js', import.meta.url));

// Photos only. SVG, which sharp also reads, is a program that can name other files.
const LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
  (format) => `VipsForeignLoad${format}Buffer`,
);

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
}

// Loaded on first use, as it would double the start-up time, and only once: a photo that is being
// read fails if the loaders are blocked again meanwhile.
let loadedSharp;

const opened = async (bytes, options) => (await (loadedSharp ??= loadSharp()))(bytes, options);

export async function fitted(bytes, side = SIDES.full) {
  const picture = await opened(bytes, { autoOrient: true, failOn: 'error' });
  return picture
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();
}

/** As `fitted`, in a process of its own. This one would keep the memory that it took. */
async function fittedApart(bytes) {
  const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 30_000 };
  const running = promisify(execFile)(process.execPath, [APART], options);
  running.child.stdin.on('error', () => {}).end(bytes);
  return (await running).stdout;
}

/** A JPEG as cameras write it is shrunk while it is read. Any other picture is held whole first. */
const isStreamed = ({ format, isProgressive }) => format === 'jpeg' && !isProgressive;

/** What keeps a picture of this kind within about 150 MB. */
function maxMegapixels(picture) {
  if (isStreamed(picture)) return 51;
  if (picture.format === 'heif') return 5;
  return picture.depth === 'uchar' && picture.space !== 'cmyk' ? 17 : 13;
}

const refuseUnreadable = () => {
  throw againstRule('not_an_image', 'Send a whole JPEG, PNG, WebP, GIF or AVIF picture.');
};

/** Upright, in each size, and with none of the original's metadata. */
export async function reencode(bytes) {
  const picture = await opened(bytes, { limitInputPixels: false })
    .then((header) => header.metadata())
    .catch(refuseUnreadable);
  const [{ width, height, format, depth }, limit] = [picture, maxMegapixels(picture)];
  if (width * height > limit * 1e6 || Math.max(width, height) > MAX_SIDE) {
    const message = `A photo of this kind has at most ${limit} megapixels, and ${MAX_SIDE} pixels a side.`;
    throw againstRule('photo_too_many_pixels', message, { limit });
  }
  const isSmall = width * height < SMALL_PIXELS && depth === 'uchar' && format !== 'heif';
  const fit = isSmall || isStreamed(picture) ? fitted : fittedApart;
  const full = await fit(bytes).catch(refuseUnreadable);
  return { full, thumb: await fitted(full, SIDES.thumb) };
}
