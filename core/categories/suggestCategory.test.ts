import { suggestCategoryId } from './suggestCategory';

const ENTRIES = [
  { note: 'Market', categoryId: null },
  { note: 'Market', categoryId: 'groceries' },
  { note: 'Market', categoryId: 'dining' },
  { note: '', categoryId: 'rent' },
];

test('suggests the latest category used with the note, ignoring case and spaces', () => {
  expect(suggestCategoryId(ENTRIES, ' market ')).toBe('groceries');
});

test.each(['', 'Cinema'])('suggests nothing for the note %j', (note) => {
  expect(suggestCategoryId(ENTRIES, note)).toBeNull();
});
