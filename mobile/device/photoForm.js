/** A multipart body. React Native reads the file from its address as it sends. */
export async function photoForm(uri) {
  const body = new FormData();
  body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
  return body;
}
