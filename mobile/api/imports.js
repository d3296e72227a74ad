// The console's bulk work: a spreadsheet of products, and pictures named by SKU.
import { refreshQueries } from './cache';
import { ApiError, api } from './client';
import { uploadPhoto } from './photos';
import { staffUrl } from './staff';
import { sendRepeatable, sendWrite } from './writes';

const lastWholeLine = (lines) => JSON.parse(lines.split('\n').at(-2) ?? '{}');

// A proxy may refuse with a page of its own.
function parsedRefusal(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The reply is lines of JSON: {percent} as the work goes, then its result or {error}. */
async function sendSheet(send, { params, ...request }, onPercent) {
  const outcome = await send({
    ...request,
    method: 'post',
    params: { ...params, progress: true },
    responseType: 'text',
    timeout: 0,
    transformResponse: (text, _headers, status) =>
      status === 200 ? lastWholeLine(text) : parsedRefusal(text),
    onDownloadProgress({ event }) {
      const { status, responseText } = event.target;
      const { percent } = status === 200 ? lastWholeLine(responseText) : {};
      if (percent) onPercent(percent);
    },
  });
  if (outcome.created === undefined) throw new ApiError(outcome.error ?? { code: 'write_unknown' });
  return outcome;
}

export const previewSheet = ({ body }, onPercent) =>
  sendSheet(api.request, { url: '/staff/products/import/preview', data: body }, onPercent);

/** Imports a file only if it still does what its preview, which gave the `plan`, showed. */
export const importSheet = ({ body, name }, plan, onPercent) =>
  sendSheet(
    sendWrite,
    { url: '/staff/products/import', data: body, params: { plan }, label: name },
    onPercent,
  ).finally(refreshQueries);

/** Sending it twice does no harm, as a picture replaces the one of its name. */
export async function addNamedPicture(file) {
  const fileName = file.name;
  const { id } = await api.get('/staff/products/for-picture', { params: { fileName } });
  const data = { fileName, imageId: await uploadPhoto(file) };
  await sendRepeatable({ url: `${staffUrl('products', id)}/pictures`, data });
}
