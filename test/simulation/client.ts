import { startDevice } from '@/test/support/device';
import type { MemoryStorage } from '@/test/support/memoryStorage';
import { CrashingStorage } from './crashingStorage';
import type { FaultyNetwork } from './faultyNetwork';

export interface Device {
  user: { id: string; email: string };
  storage: MemoryStorage;
  isOffline: boolean;
  clockErrorMs: number;
}

export type AppProcess = Awaited<ReturnType<typeof startDevice>> & { storage: CrashingStorage };

/** The app on a phone, or one browser tab. Two tabs share one `device`. */
export class Client {
  private process: Promise<AppProcess>;

  constructor(
    readonly name: string,
    readonly device: Device,
    private readonly network: FaultyNetwork,
    private readonly createId: () => string
  ) {
    this.process = this.startProcess();
  }

  getProcess(): Promise<AppProcess> {
    return this.process;
  }

  /** Kills the process, whatever it has in progress, and starts a new one from storage. */
  restartProcess(): Promise<AppProcess> {
    this.process = this.process.then(({ storage }) => {
      storage.hasCrashed = true;
      return this.startProcess();
    });
    return this.process;
  }

  private startProcess(): Promise<AppProcess> {
    const { device, network, createId } = this;
    const storage = new CrashingStorage(device.storage);
    return startDevice({
      apiUrl: network.serverUrl,
      storage,
      createId,
      getDeviceTime: () => Date.now() + device.clockErrorMs,
      async fetch(url, options) {
        storage.assertRunning();
        if (device.isOffline) throw new TypeError('the device is offline');
        return network.sendRequest(url, options);
      },
    });
  }
}
