export async function photoForm(uri) {
  const body = new FormData();
  body.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
  return body;
}
