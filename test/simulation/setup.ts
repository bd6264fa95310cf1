import { createUser } from '@/core/users/commands';
import { createSession } from '@/server/auth/sessions';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { MemoryStorage } from '@/test/support/memoryStorage';
import { SeededRandom } from '@/test/support/seededRandom';
import type { startTestServer } from '@/test/support/testServer';
import { Client, type Device } from './client';
import { FaultyNetwork } from './faultyNetwork';
import { Journal } from './journal';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export interface Simulation {
  server: TestServer;
  random: SeededRandom;
  journal: Journal;
  network: FaultyNetwork;
  clients: Client[];
}

async function createDevice(server: TestServer, user: Device['user']): Promise<Device> {
  const storage = new MemoryStorage();
  await storage.setItem('session', JSON.stringify(await createSession(server.context.database, user.id)));
  return { user, storage, isOffline: false, clockErrorMs: 0 };
}

/** Creates `userCount` users with ids that follow from `seed`. Each has a phone, and a browser with two tabs. */
export async function createSimulation(server: TestServer, seed: number, userCount: number): Promise<Simulation> {
  const random = new SeededRandom(seed);
  const journal = new Journal();
  const network = new FaultyNetwork(server.url, random, journal);
  const clients: Client[] = [];

  for (let index = 1; index <= userCount; index++) {
    const user = { id: random.nextId(), email: `user${index}@example.com` };
    await runServerCommand(server.context.database, { actorId: user.id }, (context) => createUser(context, user.email));
    const phone = await createDevice(server, user);
    const browser = await createDevice(server, user);
    for (const [name, device] of Object.entries({ phone, 'tab 1': browser, 'tab 2': browser }))
      clients.push(new Client(`user ${index}, ${name}`, device, network, () => random.nextId()));
  }
  return { server, random, journal, network, clients };
}
