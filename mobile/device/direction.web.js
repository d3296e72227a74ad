export const TEXT_ALIGN = { start: 'start', center: 'center', end: 'end' };

export const inputAlign = (direction) => (direction === 'rtl' ? 'right' : 'left');

/** A browser follows the `dir` prop. */
export const directionStyle = () => null;

export async function applyDirection(direction, language) {
  Object.assign(document.documentElement, { dir: direction, lang: language });
}
