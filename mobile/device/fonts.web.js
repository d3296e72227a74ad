import { Asset } from 'expo-asset';

/** Declares the faces without waiting: the browser fetches only those that the page uses. */
export async function loadFonts(files) {
  for (const [family, file] of Object.entries(files)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { display: 'swap' }));
  }
}

export const fontStack = (...families) => [...families, 'sans-serif'].join(', ');
