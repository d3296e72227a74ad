import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { pickFile, saveFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

const save = () => saveFile('products.csv', 'text/csv', Uint8Array.of(1, 2).buffer);

test('a picked file is sent from its address, and picking none gives null', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const asset = { uri: 'file:///cache/a.csv', name: 'منتجات.csv', size: 12 };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  expect(await pickFile()).toMatchObject({ name: asset.name, size: 12 });
  expect(append).toHaveBeenCalledWith('file', expect.objectContaining({ uri: asset.uri }));

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a file is written to the chosen folder byte for byte', async () => {
  const write = jest.fn();
  const createFile = jest.fn(() => ({ write }));
  Directory.pickDirectoryAsync.mockResolvedValueOnce({ createFile });
  expect(await save()).toBe(true);
  expect(createFile).toHaveBeenCalledWith('products.csv', 'text/csv');
  expect([...write.mock.calls[0][0]]).toEqual([1, 2]);
});

test('choosing no folder is no failure, on either platform, but a refusal is', async () => {
  for (const code of ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']) {
    Directory.pickDirectoryAsync.mockRejectedValueOnce({ code });
    expect(await save()).toBe(false);
  }
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('No permission'));
  await expect(save()).rejects.toThrow('No permission');
});
