import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file, name, size }] = assets;
  const body = new FormData();
  body.append('file', file);
  return { name, size, body };
}

export async function saveFile(name, type, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return true;
}
