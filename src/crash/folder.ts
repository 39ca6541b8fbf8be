import { Directory, File, Paths } from 'expo-file-system';
import type { CrashFolder } from './types';

const directory = () => new Directory(Paths.document, 'crash');
const fileNamed = (name: string) => new File(directory(), name);

export const folder: CrashFolder = {
  list() {
    const found = directory();
    return found.exists ? found.list().map((entry) => entry.name) : [];
  },
  read(name) {
    const file = fileNamed(name);
    return file.exists ? file.textSync() : null;
  },
  write(name, text) {
    directory().create({ idempotent: true });
    fileNamed(name).write(text);
  },
  remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
