import path from 'node:path';

/** The repository's root. */
export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
