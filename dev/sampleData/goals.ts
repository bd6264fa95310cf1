import type { Sample } from './sampleUser';

export async function seedGoals(_sample: Sample): Promise<void> {}
