/** A phone's bundle holds all of the code, so nothing is fetched and nothing goes out of date. */
export const renewIfOutdated = async () => false;

export function renewOfflineCopy() {}
