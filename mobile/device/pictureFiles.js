import { getDocumentAsync } from 'expo-document-picker';

/** Any number of pictures, each {uri, name, mimeType}. The photo picker would hide their names. */
export async function pickPictureFiles() {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mimeType }));
}
