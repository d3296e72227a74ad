import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE = 1600;
const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };

/** The addresses of up to `limit` photos from the system's picker, which needs no permission. */
export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // A browser's picker takes no limit.
  return (assets ?? []).slice(0, limit).map(({ uri }) => uri);
}

/** The address of a JPEG copy that is small enough to upload. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured here, as the picker's own sizes can be missing, or from before the photo was turned.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [side]: LONGEST_SIDE }).renderAsync();
  }
  return (await image.saveAsync(JPEG)).uri;
}
