import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Each has a rule for account deletion, so adding one fails the type check until it gets its own. */
export type MediaPrefix = 'live-recordings' | 'pictures' | 'users';
export type MediaKey = `${MediaPrefix}/${string}`;

/** Keys are relative paths that the server builds from ids, such as `users/<user id>/<photo id>/400.webp`. */
export interface MediaStore {
  write(key: MediaKey, data: Buffer): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  /** Removes the key and everything under it. */
  remove(key: string): Promise<void>;
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    async write(key, data) {
      const filePath = path.join(rootDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      // Flushed, since a committed row is about to refer to the file.
      await writeFile(filePath, data, { flush: true });
    },
    async read(key) {
      try {
        return await readFile(path.join(rootDirectory, key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
        throw error;
      }
    },
    remove: (key) => rm(path.join(rootDirectory, key), { recursive: true, force: true }),
  };
}
