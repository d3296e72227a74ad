import { z } from 'zod';
import { MAX_PHOTO_MB } from '../../rules/forms/catalogue.js';
import { oneOf } from '../../rules/forms/fields.js';
import { preparedLookup } from '../db/prepared.js';
import { PUBLIC } from '../http/access.js';
import { found, missing } from '../http/errors.js';
import { idParams } from '../http/schemas.js';
import { uploadSchema, uploadedFile, withUploads } from '../http/uploads.js';
import { SIZES } from './encoding.js';
import { fileName, storePicture } from './pictures.js';

const photoById = preparedLookup((db, anyId) =>
  db
    .selectFrom('media')
    .select(['id', 'userId', 'shownTo', 'isPublic'])
    .where('id', '=', anyId)
    .where('state', '<>', 'erased'),
);

function cacheControl({ isPublic, userId }) {
  if (!isPublic) return 'private, no-store';
  // A review's photo goes with its author's account, so caches keep it for a day, not a year.
  return userId ? 'public, max-age=86400' : 'public, max-age=31536000, immutable';
}

export function mediaRoutes(app, services) {
  async function maySee(request, photo) {
    if (photo.isPublic) return true;
    const user = await request.userIfSignedIn();
    return user && (user.role === 'staff' || [photo.userId, photo.shownTo].includes(user.id));
  }

  withUploads(app, (uploads) =>
    uploads.post(
      '/media',
      {
        config: { keyless: 'An upload that nothing takes up is removed' },
        schema: uploadSchema('Stores a photo', z.object({ id: z.string(), url: z.string() })),
      },
      (request) => storePicture(services, () => uploadedFile(request, MAX_PHOTO_MB), request.user),
    ),
  );

  app.get(
    '/media/:id',
    {
      config: PUBLIC,
      schema: {
        summary: 'A WebP picture. A private one needs the token of its owner or of staff',
        params: idParams,
        querystring: z.object({ size: oneOf(SIZES).default('full') }),
      },
    },
    async (request, reply) => {
      const photo = await photoById(services.db, request.params.id);
      if (!photo || !(await maySee(request, photo))) throw missing('picture');
      const file = fileName(photo.id, request.query.size);
      const bytes = found(await services.gateways.media.read(file), 'picture');
      return reply.type('image/webp').header('cache-control', cacheControl(photo)).send(bytes);
    },
  );
}
