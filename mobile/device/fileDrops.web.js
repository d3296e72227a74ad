/** Gives `take` the files dropped on the page, each {uri, name, mimeType}. Returns the way to stop. */
export function onFilesDropped(take) {
  const stop = new AbortController();
  const { signal } = stop;
  const describe = (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
  });
  window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  window.addEventListener(
    'drop',
    (event) => {
      event.preventDefault();
      take([...event.dataTransfer.files].map(describe));
    },
    { signal },
  );
  return () => stop.abort();
}
