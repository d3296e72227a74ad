import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

export const openPage = (url) => openBrowserAsync(url);

/** Where an outside page sends the shopper to come back to the app's screen at `path`. */
export const returnAddress = (path) => `cashback://app/${path}`;

/** Resolves once the shopper is back, whether the page returned them or they closed it. */
export async function openAndReturn(url, returnPath) {
  await openAuthSessionAsync(url, returnAddress(returnPath), {
    // With shared cookies, iOS would first ask whether the app may "sign in" with the bank.
    preferEphemeralSession: true,
  });
}
