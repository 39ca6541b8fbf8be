// Stands in for expo-print and expo-sharing. The "PDF" that it prints holds the HTML that it was given.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

export const printToFileAsync = jest.fn();
export const shareAsync = jest.fn();

/** As on a phone, the file exists before anything is printed into it. */
export function startPrinting() {
  const folder = new Directory(Paths.cache, 'Print');
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.pdf`);
  file.create();
  return file;
}

export const filesUnder = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesUnder(entry)));

export const pdfsUnder = (folder) => filesUnder(folder).filter(({ name }) => name.endsWith('.pdf'));

export const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  for (const file of [...pdfsUnder(Paths.document), ...pdfsUnder(Paths.cache)]) file.delete();
  shareAsync.mockReset().mockResolvedValue(undefined);
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = startPrinting();
    file.write(html);
    return { uri: file.uri };
  });
});
