import type { Sample } from './sampleUser';

export async function seedTasks(_sample: Sample): Promise<void> {}
