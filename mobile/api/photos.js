import { MINUTE_MS } from '../../rules/time.js';
import { shrinkPhoto } from '../device/photo';
import { photoForm } from '../device/photoForm';
import { ApiError, api } from './client';

/** Resizes and uploads a picked photo, and resolves to its id. */
export async function uploadPhoto(picked) {
  const small = await shrinkPhoto(picked).catch(() => {
    throw new ApiError({ code: 'not_an_image' });
  });
  return (await api.post('/media', await photoForm(small), { timeout: MINUTE_MS })).id;
}
