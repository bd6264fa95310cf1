import fc from 'fast-check';
import { toSafeFileName } from './fileTypes';

describe('toSafeFileName', () => {
  test.each([
    ['replaces the extension', 'IMG_0042.HEIC', 'IMG_0042.jpg'],
    ['keeps a date with dots', 'Rent 1.3.2027', 'Rent 1.3.2027.jpg'],
    ['keeps letters of any script and emoji', 'Café 領収書 🧾.png', 'Café 領収書 🧾.jpg'],
    ['replaces path separators', '../a\\b.png', '_a_b.jpg'],
    ['replaces characters that PostgreSQL cannot store', 'a\0b\ud800.png', 'a_b_.jpg'],
    ['names a file without a name', '', 'file.jpg'],
  ])('%s', (_description, fileName, expectedName) => {
    expect(toSafeFileName(fileName, 'image/jpeg')).toBe(expectedName);
  });

  test('property: the name fits the 255 bytes that file systems allow', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'large' }), (fileName) => {
        expect(Buffer.byteLength(toSafeFileName(fileName, 'image/jpeg'))).toBeLessThanOrEqual(255);
      })
    );
  });
});
