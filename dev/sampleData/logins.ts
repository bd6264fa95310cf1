export const SAMPLE_PASSWORD = 'maple-street-42';

export const SAMPLE_LOGINS = {
  ana: { name: 'Ana', email: 'ana@tallykin.test' },
  ben: { name: 'Ben', email: 'ben@tallykin.test' },
  cleo: { name: 'Cleo', email: 'cleo@tallykin.test' },
};
