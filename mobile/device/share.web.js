export async function openShareSheet(message) {
  if (!navigator.share) return false;
  try {
    await navigator.share({ text: message });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
  return true;
}
