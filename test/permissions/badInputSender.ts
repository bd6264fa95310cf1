import { randomUUID } from 'node:crypto';
import get from 'lodash/get';
import { applyCorruptions } from './corruptions';
import { assertDeviceCanReadChanges } from './deviceChecks';
import { isCleanRefusal } from './harness';
import { listIdPaths, replaceAtPath } from './inputPaths';

/** Operations that can succeed again on the same records. Any other gets new records after each success. */
const REPEATABLE_OPERATION = /(\.create|\.update|\.rename|\/attachments)$/;

/** Sends corrupted copies of a row's valid input as its first allowed role. */
export class BadInputSender {
  validInput;
  private newIdPaths;

  private constructor(
    private harness,
    private row
  ) {}

  static async create(harness, row) {
    const sender = new BadInputSender(harness, row);
    await sender.rebuildInput();
    return sender;
  }

  get caller() {
    return this.harness.users[this.row.allowed[0]];
  }

  /** Sends each `{corruptions, stamps?, base?}`. Describes those that were neither refused cleanly nor saved readably. */
  async listFaults(attempts) {
    const faults = [];
    for (const { corruptions, ...mutationFields } of attempts) {
      const input = applyCorruptions(this.copyWithNewIds(), corruptions);
      const result = await this.harness.callOperation(this.caller, this.row.operation, input, mutationFields);
      const fault = await this.findFault(result);
      if (fault) faults.push(`${corruptions.map(({ title }) => title).join(', ')} => ${fault}`);

      if (result.writtenTables.length === 0 || REPEATABLE_OPERATION.test(this.row.operation)) continue;
      if (this.row.changesCredentials) await this.harness.replaceUsers();
      await this.rebuildInput();
    }
    return faults;
  }

  private async rebuildInput() {
    this.validInput = await this.harness.buildInput(this.row);
    const idPaths = listIdPaths(this.validInput);
    const userCounts = await this.harness.countAudiences(idPaths.map((path) => get(this.validInput, path)));
    this.newIdPaths = idPaths.filter((path) => !userCounts.has(get(this.validInput, path)));
  }

  /** Without new ids, every creation after the first would be refused as a duplicate. */
  private copyWithNewIds() {
    if (!REPEATABLE_OPERATION.test(this.row.operation)) return this.validInput;
    return this.newIdPaths.reduce((input, path) => replaceAtPath(input, path, randomUUID()), this.validInput);
  }

  private async findFault(result) {
    const { status, message, writtenTables } = result;
    if (status >= 300) return isCleanRefusal(result) ? null : `status ${status} (${message}), wrote [${writtenTables}]`;
    if (writtenTables.length === 0 || this.row.changesCredentials) return null;

    // The former member's device holds only part of a group.
    const checks = [this.caller, this.harness.users.former].map(assertDeviceCanReadChanges);
    return Promise.all(checks).then(
      () => null,
      (error) => error.message
    );
  }
}
