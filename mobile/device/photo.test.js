import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { uploadPhoto } from '../api/photos';
import { answerWith } from '../testing/replies';
import { pickPhotos, shrinkPhoto } from './photo';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const CAMERA = { uri: 'file:///camera.heic', mimeType: 'image/heic' };

/** A photo of this size, whose saved copy is named after its size and format. */
function photoOf(width, height) {
  const context = {
    resize(to) {
      const scale = to.width ? to.width / width : to.height / height;
      [width, height] = [width * scale, height * scale];
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

test('picking gives no more than there is room for, and nothing when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: ['a', 'b', 'c'].map((uri) => ({ uri })),
  });
  expect(await pickPhotos(2)).toEqual([{ uri: 'a' }, { uri: 'b' }]);
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhotos(1)).toEqual([]);
});

test.each([
  [4000, 3000, '1600x1200'],
  [3000, 4000, '1200x1600'],
  [800, 600, '800x600'],
])('a photo of %i by %i becomes a JPEG of %s', async (width, height, size) => {
  photoOf(width, height);
  expect((await shrinkPhoto(CAMERA)).uri).toBe(`file:///${size}.jpeg`);
});

test('a picture that may be transparent keeps a format that can be', async () => {
  photoOf(800, 800);
  const copy = await shrinkPhoto({ uri: 'file:///cut-out.webp', mimeType: 'image/webp' });
  expect(copy).toEqual({ uri: 'file:///800x800.png', name: 'photo.png', type: 'image/png' });
});

test("the small copy goes up as the file part of React Native's own form", async () => {
  photoOf(4000, 3000);
  const requests = answerWith(() => [200, { id: 'photo' }]);
  expect(await uploadPhoto(CAMERA)).toBe('photo');
  expect(requests[0].data.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///1600x1200.jpeg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('a file that cannot be opened is named as the cause, and is not sent', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) });
  const requests = answerWith(() => [200, {}]);
  await expect(uploadPhoto({ uri: 'file:///notes.txt' })).rejects.toMatchObject({
    code: 'not_an_image',
  });
  expect(requests).toEqual([]);
});
