// Shrinks one picture, from standard input to standard output.
import { buffer } from 'node:stream/consumers';
import { fitted } from './encoding.js';

process.stdout.write(await fitted(await buffer(process.stdin)));
