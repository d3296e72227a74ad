import { z } from 'zod';

// Zod would try `new Function`, which the web page's security policy forbids and reports.
z.config({ jitless: true });

// Everything that Home does not need, as one chunk. With two, Expo would move what they share
// (zod, formik, Reanimated) into a third that the page loads at start. So use no other import().
const files = require.context('../screens', true, /(Screen|Overlay)\.js$/);

export const screenNamed = (name) =>
  files(files.keys().find((file) => file.endsWith(`/${name}Screen.js`))).default;

export const overlays = () =>
  files
    .keys()
    .filter((file) => file.endsWith('Overlay.js'))
    .map((file) => files(file).default);
