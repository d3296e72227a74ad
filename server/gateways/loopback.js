/** Whether a URL's hostname is this machine, where traffic needs no encryption. */
export const isLoopback = (hostname) => /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/.test(hostname);
