/** An installed app already holds its own files. */
export function keepAppOffline() {}
