import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dialog that was closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
