/** A multipart body. React Native reads the file from its address as it sends. */
export async function photoForm(file) {
  const body = new FormData();
  body.append('file', file);
  return body;
}
