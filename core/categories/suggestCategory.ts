// Bounds the work per keystroke. Older entries say little about today's habits.
const MAX_SEARCHED_COUNT = 2_000;

/** Returns the category of the latest entry with the same note, ignoring case. */
export function suggestCategoryId(
  entriesNewestFirst: readonly { note: string; categoryId: string | null }[],
  note: string
): string | null {
  const lowerCaseNote = note.trim().toLowerCase();
  if (lowerCaseNote === '') return null;
  const match = entriesNewestFirst
    .slice(0, MAX_SEARCHED_COUNT)
    .find((entry) => entry.categoryId !== null && entry.note.toLowerCase() === lowerCaseNote);
  return match?.categoryId ?? null;
}
