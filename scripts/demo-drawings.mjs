// Products that no emoji shows well, drawn on a 256-unit square in a given hue.

const colour = (hue, lightness, saturation = 80) =>
  `hsl(${hue % 360},${saturation}%,${lightness}%)`;

const box = (x, y, width, height, radius, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" ${more}/>`;

const disc = (x, y, radius, fill, more = '') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${more}/>`;

const gradient = (id, stops, direction = 'x2="1" y2="1"') =>
  `<linearGradient id="${id}" ${direction}>${stops
    .map((stop, index) => `<stop offset="${index / (stops.length - 1)}" stop-color="${stop}"/>`)
    .join('')}</linearGradient>`;

/** A lit screen showing dunes at dusk. */
const screen = (x, y, width, height, radius, hue) => `
  <clipPath id="glass">${box(x, y, width, height, radius, '#000')}</clipPath>
  <g clip-path="url(#glass)"><g transform="translate(${x} ${y})">
    ${box(0, 0, width, height, 0, 'url(#sky)')}
    ${disc(width * 0.68, height * 0.42, Math.min(width, height) * 0.16, '#FFF4D6')}
    <g transform="scale(${width / 100} ${height / 100})">
      <path d="M0 62Q28 44 56 60T100 58V100H0Z" fill="${colour(hue, 46)}"/>
      <path d="M0 82Q34 88 62 72T100 70V100H0Z" fill="${colour(hue, 28)}"/>
      <path d="M0 0H55L0 70Z" fill="#fff" opacity=".12"/>
    </g>
  </g></g>`;

const lens = (x, y) =>
  disc(x, y, 9, '#17131F') + disc(x, y, 4.5, '#39406B') + disc(x - 2, y - 2, 1.5, '#C9D4FF');

const grille = (hue) =>
  Array.from({ length: 120 }, (_, dot) =>
    disc(
      83 + (dot % 10) * 10,
      78 + Math.floor(dot / 10) * 12,
      2.4,
      colour(hue, 22, 50),
      'opacity=".55"',
    ),
  ).join('');

const DRAWINGS = {
  phone: (hue) => `
    ${box(40, 14, 104, 214, 20, 'url(#body)')}${box(49, 23, 32, 56, 14, colour(hue, 76, 50))}${lens(65, 39)}${lens(65, 63)}
    ${box(106, 28, 108, 218, 21, '#1D1826')}${screen(111, 33, 98, 208, 17, hue)}${box(146, 40, 28, 8, 4, '#1D1826')}`,
  tablet: (hue) =>
    `${box(12, 44, 232, 168, 16, '#1D1826')}${screen(20, 52, 216, 152, 9, hue)}${box(70, 35, 120, 7, 3.5, 'url(#steel)')}`,
  tv: (hue) => `
    <path d="M58 186 44 214M198 186l14 28" stroke="#3A3346" stroke-width="6" stroke-linecap="round"/>
    ${box(2, 44, 252, 146, 5, '#1D1826')}${screen(6, 48, 244, 136, 2, hue)}`,
  speaker: (hue) => `
    ${box(68, 34, 120, 200, 36, 'url(#body)')}${grille(hue)}
    <ellipse cx="128" cy="48" rx="46" ry="12" fill="#1D1826" stroke="${colour(hue + 50, 72)}" stroke-width="3"/>`,
  perfume: (hue) => `
    ${box(100, 18, 56, 44, 8, 'url(#gold)')}${box(112, 60, 32, 20, 3, '#B98A2E')}
    ${box(52, 78, 152, 160, 26, colour(hue, 86, 60))}${box(62, 92, 132, 130, 18, 'url(#liquid)')}
    ${box(92, 130, 72, 52, 5, '#FFFAF0')}<path d="m128 138 9 11-9 11-9-11Z" fill="url(#gold)"/>${box(108, 167, 40, 3, 1.5, '#B98A2E')}
    ${box(68, 100, 9, 100, 4.5, '#fff', 'opacity=".4"')}`,
  fryer: (hue) => `
    ${box(48, 26, 160, 208, 44, 'url(#dark)')}${box(84, 48, 88, 46, 14, '#0F0C14')}
    ${disc(128, 71, 13, 'none', `stroke="${colour(hue, 72)}" stroke-width="4"`)}${disc(99, 71, 3, '#FFA400')}${disc(157, 71, 3, '#fff')}
    ${box(60, 116, 136, 104, 30, 'none', 'stroke="#0F0C14" stroke-width="3"')}${box(114, 132, 28, 72, 12, 'url(#gold)')}`,
  washer: () => `
    ${box(38, 16, 180, 224, 16, 'url(#steel)')}${box(52, 30, 46, 20, 5, '#fff')}${disc(128, 40, 12, '#8D88A0')}${box(158, 31, 46, 18, 5, '#1D1826')}
    ${disc(128, 148, 68, '#F8F7FC')}${disc(128, 148, 56, '#2A2438')}${disc(128, 148, 46, 'url(#liquid)')}
    <path d="M98 138a32 32 0 0 1 22-21" stroke="#fff" stroke-width="6" stroke-linecap="round" fill="none" opacity=".6"/>`,
};

/** The SVG of a drawing, or undefined if there is none of that name. */
export const drawing = (name, hue) =>
  DRAWINGS[name] &&
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256" width="512" height="512">
    ${gradient('sky', [colour(hue, 58), colour(hue + 50, 74), '#FFD9A0'], 'x2="0" y2="1"')}
    ${gradient('body', [colour(hue, 72, 55), colour(hue, 42, 55)])}
    ${gradient('liquid', [colour(hue, 68), colour(hue + 350, 36)])}
    ${gradient('gold', ['#FBE7A6', '#D9A63F', '#A9761C'])}
    ${gradient('steel', ['#EFEDF6', '#BDB8CE'])}
    ${gradient('dark', ['#524A63', '#1D1826'])}
    ${DRAWINGS[name](hue)}
  </svg>`;
