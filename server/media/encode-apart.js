// Encodes the picture on standard input, and prints its {files} or the {refusal}.
import { buffer } from 'node:stream/consumers';
import { SIZES, reencode } from './encoding.js';

const outcome = await reencode(await buffer(process.stdin)).then(
  (files) => ({
    files: Object.fromEntries(SIZES.map((size) => [size, files[size].toString('base64')])),
  }),
  (error) =>
    error.statusCode
      ? { refusal: [error.code, error.message, error.details] }
      : Promise.reject(error),
);
process.stdout.write(JSON.stringify(outcome));
