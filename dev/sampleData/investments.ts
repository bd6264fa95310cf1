import type { Sample } from './sampleUser';

export async function seedInvestments(_sample: Sample): Promise<void> {}
