import type { Sample } from './sampleUser';

export async function seedAccounts(_sample: Sample): Promise<void> {}
