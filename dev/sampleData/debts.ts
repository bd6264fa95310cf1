import type { Sample } from './sampleUser';

export async function seedDebts(_sample: Sample): Promise<void> {}
