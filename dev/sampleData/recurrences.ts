import type { Sample } from './sampleUser';

export async function seedRecurrences(_sample: Sample): Promise<void> {}
