import { fileStamp, safeFileName } from './fileName';

test.each([
  ['history-2027-01-06.csv', 'history-2027-01-06.csv'],
  ['../../SQLite/app.db', 'SQLite-app.db'],
  ['Pixel <b>8</b> 100%#?.json', 'Pixel-b-8-b-100-.json'],
  ['原神 テスト.csv', '原神-テスト.csv'],
  ['a\u202efdp.csv', 'afdp.csv'],
  ['..', 'file'],
  ['/.csv', 'file.csv'],
  [`${'😀'.repeat(200)}.pdf`, `${'😀'.repeat(60)}.pdf`],
])('%s is saved as one harmless name', (name, saved) => {
  expect(safeFileName(name)).toBe(saved);
});

test('a stamp is the local time', () => {
  expect(fileStamp(new Date(2027, 0, 6, 7, 5, 59).getTime())).toBe('2027-01-06-0705');
});
