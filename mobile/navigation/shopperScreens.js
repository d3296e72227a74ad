import './zodSetup';

export const files = require.context('../screens', true, /^\.\/(?!staff\/).*(Screen|Overlay)\.js$/);
