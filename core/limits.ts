const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  amountMinorUnits: 10 ** 13,
  memberCount: 200,
  nameLength: 80,
  titleLength: 200,
  noteLength: 2_000,
  descriptionLength: 20_000,
  mutationBatchCount: 500,
  mutationBatchBytes: 5 * MEGABYTE,
  attachmentBytes: 10 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  importRowCount: 50_000,
  passwordMinLength: 8,
  passwordMaxLength: 200,
} as const;
