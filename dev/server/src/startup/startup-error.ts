/** A problem with the machine's set-up. The message is one sentence that says what to do. */
export class StartupError extends Error {}
