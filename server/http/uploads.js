import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import { ApiError, malformed, unavailable } from './errors.js';

const MB = 1024 * 1024;
/** In each process. It bounds the disk that waiting files take. */
const MAX_WAITING_FILES = 200;

let waitingFiles = 0;

/** Adds routes that take a file, in a scope of their own so that no other route accepts one. */
export const withUploads = (app, addRoutes) =>
  app.register(async (scope) => {
    await scope.register(multipart);
    addRoutes(scope);
  });

export const uploadSchema = (summary, reply) => ({
  summary: `${summary} (multipart, field "file")`,
  consumes: ['multipart/form-data'],
  response: { 200: reply },
});

/** A file with no name, so that the system frees it however this process ends. */
async function openScratchFile() {
  const path = join(tmpdir(), `cashback-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

async function receive(request, maxMb, file) {
  const limits = { fileSize: maxMb * MB, files: 1, fields: 10, fieldSize: 1_000 };
  const tooLarge = () =>
    new ApiError(413, 'too_large', `The file is over ${maxMb} MB.`, { limit: maxMb });
  const noFile = () => malformed('file_required', 'Send one file, in the multipart field "file".');
  if (request.headers['content-length'] > (maxMb + 1) * MB) throw tooLarge();
  try {
    const part = await request.file({ limits });
    await file.writeFile(part.file);
    if (part.file.truncated) throw tooLarge();
  } catch (error) {
    // A full disk is no fault of the sender's.
    if (error.syscall === 'write') throw error;
    throw error.statusCode === 413 ? tooLarge() : noFile();
  }
}

/**
 * The request's file, of at most `maxMb`. It waits on disk, so that many at once take no memory,
 * until `take()` gives its bytes or `takeStream()` a stream of them. One must be called, once.
 */
export async function uploadedFile(request, maxMb) {
  if (waitingFiles >= MAX_WAITING_FILES) {
    throw unavailable('unavailable', 'Too many files are arriving. Try again shortly.');
  }
  const file = await openScratchFile();
  waitingFiles++;
  file.once('close', () => waitingFiles--);
  await receive(request, maxMb, file).catch((error) =>
    file.close().then(() => Promise.reject(error)),
  );

  const { size } = await file.stat();
  const takeStream = () => file.createReadStream({ start: 0 });
  return { size, takeStream, take: () => buffer(takeStream()) };
}
