import { randomUUID } from 'node:crypto';
import { MemoryDatabase } from '@/core/records/memoryDatabase';

/** A signed-up user. The same test builders work on the in-memory server and over HTTP. */
export abstract class TestUser {
  private pulledRecords = new MemoryDatabase();
  private cursor = 0;

  constructor(
    public id: string,
    public name: string,
    public email: string
  ) {}

  abstract pushMutations(mutations): Promise<{ id: string; status: number; message?: string }[]>;
  abstract pullPage(since);
  /** Takes over the name-only membership `memberId`, invited by `manager`. */
  abstract joinTeam(memberId, manager): Promise<void>;

  /** Returns `{status, message}`. `extraFields` may hold the mutation's `id`, `stamps` and `base`. */
  async tryCommand(type, input, extraFields = {}) {
    const [result] = await this.pushMutations([{ id: randomUUID(), type, input, ...extraFields }]);
    return result;
  }

  /** Throws if the command is refused. */
  async runCommand(type, input, extraFields = {}) {
    const { status, message } = await this.tryCommand(type, input, extraFields);
    if (status !== 200) throw new Error(`${type} was refused with status ${status}: ${message}`);
  }

  /** Pulls everything new and returns a view of the records that this user's device would hold. */
  async pullView() {
    let page;
    do {
      page = await this.pullPage(this.cursor);
      this.pulledRecords.applyChanges(page.changes);
      this.cursor = page.timestamp;
    } while (page.hasMore);
    return this.pulledRecords.view;
  }
}
