export async function openPage(url) {
  window.open(url, '_blank', 'noopener');
}

export const returnAddress = (path) => `${location.origin}/app/${path}`;

/**
 * Leaves in this tab, as browsers block a popup that opens after a request. The page's return
 * starts the app afresh, so this resolves only if Back brings the tab back as it was.
 */
export function openAndReturn(url) {
  location.assign(url);
  return new Promise((resolve) => addEventListener('pageshow', () => resolve(), { once: true }));
}
