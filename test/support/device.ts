import { randomUUID } from 'node:crypto';
import { createAppRuntime, createUserRuntime } from '@/src/services/runtime';
import { MemoryStorage } from './memoryStorage';

/** The app's real store and sync code without screens. It syncs only when `syncNow` is called. */
export async function startDevice({ session, storage = new MemoryStorage(), ...dependencies }) {
  if (session) await storage.setItem('session', JSON.stringify(session));
  const app = await createAppRuntime({
    storage,
    createId: randomUUID,
    getDeviceTime: () => Date.now(),
    ...dependencies,
  });
  const runtime = await createUserRuntime(app, app.sessions.getSession().userId);
  return {
    ...runtime,
    app,
    storage,
    view: runtime.replica.database.view,
    getState: () => runtime.replica.state.getState(),
    runCommand: (type, input) => runtime.replica.dispatch({ type, input }),
    syncNow: () => runtime.sync.syncNow(),
    /** Returns the device after a restart: new memory over the same storage. */
    restart: () => startDevice({ ...dependencies, storage }),
  };
}
