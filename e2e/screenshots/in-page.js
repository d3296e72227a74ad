// These run inside the page, so each stands alone.

/** Whether something is drawn, nothing is loading or moving, and five frames changed nothing. */
export async function isStill(loadingLabel) {
  let changed = false;
  const observer = new MutationObserver(() => (changed = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frames = 0; frames < 5; frames++) await new Promise(requestAnimationFrame);
  observer.disconnect();
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((one) => one.checkVisibility());
  // Pictures load lazily, so one far along a swiped row never completes.
  function inView(one) {
    const { top, left, right } = one.getBoundingClientRect();
    return top < innerHeight && left < innerWidth && right > 0;
  }
  return (
    !changed &&
    document.body.innerText.trim() !== '' &&
    document.fonts.status === 'loaded' &&
    shown(`[role=progressbar][aria-label="${loadingLabel}"]`).length === 0 &&
    shown('img')
      .filter(inView)
      .every(({ complete }) => complete) &&
    document.getAnimations().every(({ playState }) => playState !== 'running')
  );
}

/** How much taller the window must be for nothing to scroll. A sheet keeps the phone's height. */
export function hiddenHeight() {
  if (document.querySelector('[role=dialog]')) return 0;
  const hidden = [...document.querySelectorAll('div')]
    .filter((one) => one.scrollHeight > one.clientHeight)
    .filter((one) => getComputedStyle(one).overflowY === 'auto')
    .map((one) => one.scrollHeight - one.clientHeight);
  return Math.max(0, ...hidden);
}

/** Text and controls that pass the window's side, other than in a row made to be swiped. */
export function overflowing() {
  const swipes = (one) =>
    one && (getComputedStyle(one).overflowX === 'auto' || swipes(one.parentElement));
  const found = [...document.querySelectorAll('div[dir], input, select, [role=button]')]
    .filter((one) => {
      const { left, right } = one.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !swipes(one);
    })
    .map((one) => one.innerText?.slice(0, 60) || one.tagName);
  return document.documentElement.scrollWidth > innerWidth ? ['the page', ...found] : found;
}

/** An icon whose name the font lacks is drawn as a question mark. */
export const lacksAnIcon = () =>
  [...document.querySelectorAll('[aria-hidden] div')].some((one) => one.textContent === '?');

/** Enlarges text as a phone's setting does. Icons keep their size, and a Text its own cap. */
export function enlargeText(scale) {
  const hasWords = (one) =>
    one.matches('input, textarea, select') ||
    [...one.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
  function capOf(one) {
    let fiber = one[Object.keys(one).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
    return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
  }
  const sized = [...document.body.querySelectorAll(':not([data-enlarged])')]
    .filter(hasWords)
    .map((one) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(one);
      return { one, fontFamily, fontSize, lineHeight };
    });
  for (const { one, fontFamily, fontSize, lineHeight } of sized) {
    if (/ionicons/i.test(fontFamily)) continue;
    const factor = Math.min(scale, capOf(one));
    one.dataset.enlarged = '';
    one.style.fontSize = `calc(${fontSize} * ${factor})`;
    one.style.lineHeight = `calc(${lineHeight} * ${factor})`;
  }
}
