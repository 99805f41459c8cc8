import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/src/services/storage';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'kept');
  directory.create({ idempotent: true });
  return directory;
}

function existing(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

export const files: FileStorage = {
  read: async (name) => existing(name)?.bytes() ?? null,
  async write(name, bytes) {
    // A write that is cut short must not leave half a file under the real name.
    const unfinished = new File(folder(), `${name}~`);
    unfinished.write(bytes);
    await unfinished.move(new File(folder(), name), { overwrite: true });
  },
  uriOf: async (name) => existing(name)?.uri ?? null,
  async removeStartingWith(prefix) {
    for (const entry of folder().list()) if (entry.name.startsWith(prefix)) entry.delete();
  },
};
