// Whatever pictures are sent, they add at most 300 MB to a process. Reads Linux's /proc.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { picture } from '../server/testing/uploads.js';
import { upload, useSite } from './harness/site.js';

const MAX_ADDED_MB = 300;
const site = useSite();

const costly = (width, height) =>
  picture(width, height).ensureAlpha(0.5).withMetadata({ orientation: 6 });
const progressive = { progressive: true, chromaSubsampling: '4:4:4' };

/** Close to 10 MB. */
function noise() {
  const raw = { width: 4_400, height: 3_200, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw }).jpeg({ quality: 85 });
}

// Each is [picture, how many at once, status]. Those that are accepted are at their kind's limit.
const SENT = {
  'sixty large files': () => [noise(), 60, 200],
  'a camera’s 50 megapixels': () => [costly(8_160, 6_144).jpeg(), 2, 200],
  'progressive, 50 megapixels': () => [costly(8_160, 6_120).jpeg(progressive), 2, 422],
  '16-bit PNG, 50 megapixels': () => [costly(8_160, 6_120).toColourspace('rgb16').png(), 2, 422],
  'progressive CMYK': () => [costly(3_450, 2_600).toColourspace('cmyk').jpeg(progressive), 2, 200],
  'interlaced 16-bit PNG': () => [
    costly(3_450, 2_600).toColourspace('rgb16').png({ progressive: true }),
    2,
    200,
  ],
  'the widest 16-bit PNG': () => [costly(16_384, 545).toColourspace('rgb16').png(), 2, 200],
  progressive: () => [costly(4_750, 3_570).jpeg(progressive), 2, 200],
  'many just too small to set apart': () => [costly(1_990, 1_500).png(), 12, 200],
  'lossless WebP': () => [costly(4_750, 3_570).webp({ lossless: true, effort: 0 }), 2, 200],
  GIF: () => [costly(1_990, 1_500).gif({ effort: 1 }), 2, 200],
  '12-bit AVIF': () => [costly(1_990, 1_500).avif({ bitdepth: 12, effort: 0 }), 2, 200],
};

/** A field of a process's status in megabytes, or 0 if it has ended. */
function megabytes(pid, field) {
  try {
    return (
      new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1_024
    );
  } catch {
    return 0;
  }
}

const childrenOf = (pid) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];

test('uploads stay within their memory', { skip: process.platform !== 'linux' }, async (t) => {
  const [{ child, origin }] = site.servers;
  const before = megabytes(child.pid, 'VmRSS');
  let added = 0;
  function measure() {
    const apart = childrenOf(child.pid).map((pid) => megabytes(pid, 'RssAnon'));
    const together = megabytes(child.pid, 'VmRSS') + Math.max(0, ...apart);
    added = Math.max(added, together - before, megabytes(child.pid, 'VmHWM') - before);
  }
  const measuring = setInterval(measure, 10);
  t.after(() => clearInterval(measuring));

  for (const [name, make] of Object.entries(SENT)) {
    const [image, length, status] = make();
    const bytes = await image.toBuffer();
    const send = () => upload(`${origin}/media`, site.staff.token, bytes);
    const replies = await Promise.all(Array.from({ length }, send));
    assert.deepEqual([...new Set(replies.map((reply) => reply.status))], [status], name);
    t.diagnostic(
      `${name}, ${length} of ${(bytes.length / 2 ** 20).toFixed(1)} MB: at most ${Math.round(added)} MB added so far`,
    );
  }
  assert.ok(added > 0 && added <= MAX_ADDED_MB, `${added} MB`);
});
