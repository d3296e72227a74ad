/** Only a browser has files dropped on it. */
export function onFilesDropped() {
  return () => {};
}
