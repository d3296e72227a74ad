import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';

/**
 * Asks for a file, and gives its {name, size} with a multipart `body`, or null. Any type is
 * offered, because apps label CSV files in many ways.
 */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ uri, name, size }] = assets;
  const body = new FormData();
  body.append('file', { uri, name: 'upload', type: 'application/octet-stream' });
  return { name, size, body };
}

/** Saves into a folder of the user's choice. False if they choose none. */
export async function saveFile(name, type, bytes) {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(name, type).write(new Uint8Array(bytes));
    return true;
  } catch (error) {
    if (/CANCELLED/.test(error.code)) return false;
    throw error;
  }
}
