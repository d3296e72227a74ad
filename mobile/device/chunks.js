// A phone's bundle holds all of the code, so nothing is fetched and nothing goes out of date.
export const loadSharedCode = async () => {};

export const isFetchFailure = () => false;

export const renewIfOutdated = async () => false;
