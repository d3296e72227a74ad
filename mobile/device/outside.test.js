import { printAsync } from 'expo-print';
import { openAuthSessionAsync } from 'expo-web-browser';
import { openAndReturn } from './browser';
import { printHtml } from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test("an outside page is watched for the app's own address, and may be closed", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await expect(openAndReturn('https://bank.example/1', 'checkout')).resolves.toBeUndefined();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://bank.example/1',
    'cashback://app/checkout',
    { preferEphemeralSession: true },
  );
});

test('closing the print dialog is no failure, but a failure to print is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printHtml('<p>Invoice</p>');
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Invoice</p>' });
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printHtml('<p>Invoice</p>')).rejects.toThrow('No printer');
});
