/** A rush opens thousands of connections at once. Beyond Node's default of 511, the kernel drops or resets them. */
export const LISTEN_BACKLOG = 4096;
