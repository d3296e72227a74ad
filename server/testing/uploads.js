import sharp from 'sharp';

/** A plain picture, as a sharp pipeline to finish with a format. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#d97706' } });

/** Sends `bytes` as a form's file, and returns the raw reply. */
export function sendFile(shop, client, url, bytes, headers) {
  const body = new FormData();
  body.append('file', new Blob([bytes]), 'upload');
  return shop.app.inject({
    method: 'POST',
    url,
    body,
    headers: { authorization: `Bearer ${client.token}`, ...headers },
  });
}

/** Uploads a small photo as `client`, and returns its id. */
export async function uploadPhoto(shop, client) {
  const reply = await sendFile(shop, client, '/media', await picture().jpeg().toBuffer());
  return reply.json().id;
}
