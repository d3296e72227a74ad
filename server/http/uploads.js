import multipart from '@fastify/multipart';
import { ApiError, malformed } from './errors.js';

const MB = 1024 * 1024;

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

/** The bytes of the request's file, of at most `maxMb`. */
export async function uploadedFile(request, maxMb) {
  const limits = { fileSize: maxMb * MB, files: 1, fields: 10, fieldSize: 1_000 };
  const tooLarge = () =>
    new ApiError(413, 'too_large', `The file is over ${maxMb} MB.`, { limit: maxMb });
  const noFile = () => malformed('file_required', 'Send one file, in the multipart field "file".');
  if (request.headers['content-length'] > (maxMb + 1) * MB) throw tooLarge();
  try {
    const part = await request.file({ limits });
    const bytes = await part.toBuffer();
    if (part.file.truncated) throw tooLarge();
    return bytes;
  } catch (error) {
    throw error.statusCode === 413 ? tooLarge() : noFile();
  }
}
