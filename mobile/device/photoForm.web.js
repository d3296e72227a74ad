export async function photoForm({ uri, name }) {
  const body = new FormData();
  body.append('file', await (await fetch(uri)).blob(), name);
  return body;
}
