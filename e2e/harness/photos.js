import sharp from 'sharp';

/** Presses the form's photo button, and picks a picture as large as a camera's, or `buffer`. */
export async function pickPhoto(app, buffer) {
  const create = { width: 2400, height: 1800, channels: 3, background: '#7fa8c9' };
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button('support.photos.add').click(),
  ]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await sharp({ create }).jpeg().toBuffer()),
  });
}

export async function attachPhoto(app) {
  await Promise.all([app.page.waitForResponse('**/media'), pickPhoto(app)]);
  await app.page.getByLabel(app.t('support.photos.sending')).waitFor({ state: 'detached' });
}

/** Waits until a private photo on the page has really been fetched and drawn. */
export const seePrivatePhoto = (app) =>
  app.page.waitForFunction(
    (label) => document.querySelector(`[aria-label="${label}"] img`)?.naturalWidth > 0,
    app.t('support.photos.enlarge'),
  );
