// expo-notifications cannot show a notice in a browser, so the app's own banner does.
export const openTray = () => () => {};

export const showInTray = async () => false;

export const clearTray = () => {};
