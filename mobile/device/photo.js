import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE = 1600;
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/** Up to `limit` photos, each {uri, mimeType}, from the system's picker, which needs no permission. */
export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // A browser's picker takes no limit.
  return (assets ?? []).slice(0, limit).map(({ uri, mimeType }) => ({ uri, mimeType }));
}

/** A copy that is small enough to upload, as {uri, name, type}. */
export async function shrinkPhoto({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  // Measured here, as the picker's own sizes can be missing, or from before the photo was turned.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [side]: LONGEST_SIDE }).renderAsync();
  }
  // JPEG would turn a transparent background black.
  const format = MAY_BE_TRANSPARENT.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const copy = await image.saveAsync({ format, compress: 0.8 });
  return { uri: copy.uri, name: `photo.${format}`, type: `image/${format}` };
}
