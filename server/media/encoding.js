import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { againstRule } from '../http/errors.js';

const SIDES = { full: 1600, thumb: 400 };
export const SIZES = Object.keys(SIDES);
const MAX_SIDE = 16_384;
/** The app shrinks its photos to less than this. */
const SMALL_PIXELS = 3e6;
const SMALL_BYTES = 2 ** 21;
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

async function fitted(bytes, side) {
  const picture = await opened(bytes, { autoOrient: true, failOn: 'error' });
  return picture
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();
}

/** What keeps a picture of this kind within about 120 MB. */
function maxMegapixels(picture) {
  // A JPEG as cameras write it is shrunk while it is read. Any other picture is held whole first.
  if (picture.format === 'jpeg' && !picture.isProgressive) return 51;
  if (['heif', 'gif'].includes(picture.format)) return 3;
  return picture.depth === 'uchar' && picture.space !== 'cmyk' ? 17 : 9;
}

const refuseUnreadable = () => {
  throw againstRule('not_an_image', 'Send a whole JPEG, PNG, WebP, GIF or AVIF picture.');
};

/** The picture's header, if it can be decoded within the limits. */
async function readHeader(bytes) {
  const picture = await opened(bytes, { limitInputPixels: false })
    .then((header) => header.metadata())
    .catch(refuseUnreadable);
  const [{ width, height }, limit] = [picture, maxMegapixels(picture)];
  if (width * height > limit * 1e6 || Math.max(width, height) > MAX_SIDE) {
    const message = `A photo of this kind has at most ${limit} megapixels, and ${MAX_SIDE} pixels a side.`;
    throw againstRule('photo_too_many_pixels', message, { limit });
  }
  return picture;
}

/** Upright, in each size, and with none of the original's metadata. */
export async function reencode(bytes) {
  await readHeader(bytes);
  const full = await fitted(bytes, SIDES.full).catch(refuseUnreadable);
  return { full, thumb: await fitted(full, SIDES.thumb) };
}

async function reencodeApart(stream) {
  const options = { maxBuffer: Infinity, timeout: 30_000 };
  const running = promisify(execFile)(process.execPath, [APART], options);
  const [{ stdout }] = await Promise.all([running, pipeline(stream, running.child.stdin)]);
  const { refusal, files } = JSON.parse(stdout);
  if (refusal) throw againstRule(...refusal);
  return Object.fromEntries(SIZES.map((size) => [size, Buffer.from(files[size], 'base64')]));
}

/** As `reencode`, for an uploaded file. A large one gets its own process, as this one would keep the memory. */
export async function reencodeUpload(file) {
  if (file.size > SMALL_BYTES) return reencodeApart(file.takeStream());
  const bytes = await file.take();
  const { width, height, format, depth, isProgressive } = await readHeader(bytes);
  const isAsTheAppSends = ['jpeg', 'png'].includes(format) && depth === 'uchar' && !isProgressive;
  const isSmall = width * height < SMALL_PIXELS && isAsTheAppSends;
  return isSmall ? reencode(bytes) : reencodeApart(Readable.from(bytes));
}
