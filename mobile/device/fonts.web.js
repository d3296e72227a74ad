import { Asset } from 'expo-asset';

/** Declares the faces and waits for none. Those not `wantedNow` are fetched if the page uses them. */
export async function loadFonts(files, wantedNow) {
  for (const [family, file] of Object.entries(files)) {
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' });
    document.fonts.add(face);
    // Text falls back to the browser's own font.
    if (wantedNow.includes(family)) face.load().catch(() => {});
  }
}

export const fontStack = (...families) => [...families, 'sans-serif'].join(', ');
