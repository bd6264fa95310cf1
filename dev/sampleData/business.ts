import type { Sample } from './sampleUser';

export async function seedBusiness(_sample: Sample): Promise<void> {}
