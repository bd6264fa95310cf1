import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import { createCommandContext } from '@/core/commands/context';
import { tryMutation } from '@/core/commands/executeMutation';
import { ChangeSet } from '@/core/records/changeSet';
import { MemoryDatabase } from '@/core/records/memoryDatabase';
import { computeFeedEntries } from '@/core/sync/feedEntries';
import { acceptInvite, openInvite } from '@/core/teams/invites';
import { createUser } from '@/core/users/commands';
import { TestUser } from './testUser';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/** The server's command and feed logic on an in-memory database. `view` reads every user's records. */
export class MemoryServer {
  database = new MemoryDatabase();
  view = this.database.view;
  epoch = randomUUID();
  /** Added to the real time, to move the server's clock. */
  clockOffsetMs = 0;

  private feed = new Map();
  private lastStamp = 0;
  private lastTime = 0;
  private resultsByKey = new Map();
  private mutex = new Mutex();

  /** Strictly increasing, so that records created in one millisecond still have an order. */
  getTime() {
    this.lastTime = Math.max(this.lastTime + 1, Date.now());
    return this.lastTime + this.clockOffsetMs;
  }

  async signUp(name, email = `${randomUUID()}@example.com`) {
    const user = new MemoryUser(this, randomUUID(), name, email);
    await this.runServerCommand(user.id, (context) => createUser(context, email));
    if (name) await user.runCommand('user.update', { id: user.id, name });
    return user;
  }

  /** Runs core logic the way an online call or a job does. */
  runServerCommand(actorId, work) {
    return this.runTransaction(actorId, (environment) => work(createCommandContext(environment, { id: randomUUID() })));
  }

  pushMutations(actorId, mutations) {
    return this.runTransaction(actorId, async (environment) => {
      const results = [];
      for (const mutation of copyAsJson(mutations)) {
        const key = `${actorId}:${mutation.id}`;
        if (!this.resultsByKey.has(key))
          this.resultsByKey.set(key, await tryMutation({ ...environment, now: this.getTime() }, mutation));
        results.push(this.resultsByKey.get(key));
      }
      return results;
    });
  }

  pullChanges(userId, since) {
    const rows = [...this.feed.values()]
      .filter((row) => row.userId === userId && row.stamp > since)
      .sort((a, b) => a.stamp - b.stamp);
    const changes = rows.map(({ type, id, isVisible }) => ({
      type,
      id,
      record: (isVisible && this.view.get(type, id)) || null,
    }));
    return {
      changes,
      timestamp: rows.at(-1)?.stamp ?? since,
      hasMore: false,
      serverTime: this.getTime(),
      epoch: this.epoch,
    };
  }

  private runTransaction(actorId, work) {
    return this.mutex.runExclusive(async () => {
      const records = new ChangeSet(this.database.reader);
      const result = await work({ records, actorId, now: this.getTime(), isAuthoritative: true });
      for (const entry of await computeFeedEntries(this.database.reader, records)) {
        this.feed.set(`${entry.userId}:${entry.type}:${entry.id}`, { ...entry, stamp: ++this.lastStamp });
      }
      this.database.applyChanges(records.listChanges());
      return result;
    });
  }
}

class MemoryUser extends TestUser {
  constructor(
    readonly server: MemoryServer,
    id,
    name,
    email
  ) {
    super(id, name, email);
  }

  pushMutations(mutations) {
    return this.server.pushMutations(this.id, mutations);
  }

  async pullPage(since) {
    return this.server.pullChanges(this.id, since);
  }

  async joinTeam(memberId, manager) {
    await this.server.runServerCommand(manager.id, (context) => openInvite(context, memberId, undefined));
    await this.server.runServerCommand(this.id, (context) => acceptInvite(context, memberId));
  }
}
