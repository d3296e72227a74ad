/**
 * Runs in the page. After a committing tap the app takes another on the same spot for the second half
 * of a double tap, and ignores it. This covers the spot for that long, so that Playwright waits.
 */
export function paceTaps() {
  const DOUBLE_TAP_MS = 520;
  function cover(x, y) {
    const spot = document.createElement('div');
    spot.style.cssText = `position: fixed; z-index: 2147483647; width: 50px; height: 50px;
      left: ${x - 25}px; top: ${y - 25}px`;
    document.body.append(spot);
    setTimeout(() => spot.remove(), DOUBLE_TAP_MS);
  }
  function watch({ isTrusted, target, clientX, clientY }) {
    const button = isTrusted && target.closest('button, [role]');
    if (!button) return;
    // A committing button is disabled by its own tap, unless it has gone.
    requestAnimationFrame(() => {
      if (!button.isConnected || button.matches(':disabled, [aria-disabled=true]'))
        cover(clientX, clientY);
    });
  }
  addEventListener('click', watch, { capture: true });
}
