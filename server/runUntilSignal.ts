import { StartupError } from './settings';

/** Starts a service and stops it on SIGINT or SIGTERM. A `StartupError` is printed as one line. */
export async function runUntilSignal(startService: () => Promise<{ stop(): Promise<void> }>): Promise<void> {
  try {
    const service = await startService();
    await new Promise((resolve) => {
      process.on('SIGINT', resolve);
      process.on('SIGTERM', resolve);
    });
    await service.stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? `Tallykin cannot start: ${error.message}` : error);
    process.exit(1);
  }
}
