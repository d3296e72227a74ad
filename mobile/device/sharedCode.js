/** A phone's bundle holds all of the code. */
export const loadSharedCode = async () => {};
