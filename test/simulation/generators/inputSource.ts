import { addToDate, toUtcDate } from '@/core/dates';
import type { RecordView } from '@/core/records/memoryDatabase';
import { compareText } from '@/core/records/projections';
import type { RecordOf, RecordType } from '@/core/records/registry';
import { hasRole, isCurrentMember, sortMembers, type RequiredRole } from '@/core/teams/access';
import type { Team } from '@/core/teams/records';
import type { SeededRandom } from '@/test/support/seededRandom';

/** With 2, 0 and 3 decimals. USD is repeated so that most pairs of records share a currency. */
const CURRENCIES = ['USD', 'USD', 'USD', 'EUR', 'JPY', 'KWD'];
/** Most picks are among this many of the newest records, so that devices edit the same ones. */
const RECENT_RECORD_COUNT = 4;

/** The device shows no record that the command could act on. */
export class NoCandidateError extends Error {}

/** Random values, and random picks among the records that one device shows. */
export class InputSource {
  constructor(
    readonly random: SeededRandom,
    readonly view: RecordView,
    readonly userId: string
  ) {}

  createId() {
    return this.random.nextId();
  }

  /** Unique within a run, so that the checks can trace an edit by its text. */
  createText() {
    return `Text ${this.createId()}`;
  }

  createAmount(max = 50_000) {
    return this.random.nextInteger(1, max);
  }

  createDate() {
    return addToDate(toUtcDate(Date.now()), this.random.nextInteger(-30, 15), 'day');
  }

  pickCurrency() {
    return this.pickItem(CURRENCIES);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new NoCandidateError();
    return this.random.pickItem(items);
  }

  /** Returns at least one item. */
  pickItems<Item>(items: readonly Item[]): Item[] {
    const requiredItem = this.pickItem(items);
    return items.filter((item) => item === requiredItem || this.random.nextBoolean(0.4));
  }

  /** Returns at least one field. */
  pickFields<Fields extends object>(fields: Fields): Partial<Fields> {
    return Object.fromEntries(this.pickItems(Object.entries(fields)));
  }

  /** Oldest first. The order of a view depends on PostgreSQL's query plans, so picks must not rely on it. */
  listRecords<Type extends RecordType>(type: Type, isIncluded: (record: RecordOf<Type>) => unknown) {
    return this.view
      .listAll(type)
      .filter(isIncluded)
      .sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id));
  }

  pickRecord<Type extends RecordType>(type: Type, isCandidate: (record: RecordOf<Type>) => unknown = () => true) {
    const candidates = this.listRecords(type, isCandidate);
    return this.pickItem(this.random.nextBoolean(0.7) ? candidates.slice(-RECENT_RECORD_COUNT) : candidates);
  }

  pickIdInput<Type extends RecordType>(type: Type, isCandidate?: (record: RecordOf<Type>) => unknown) {
    return { id: this.pickRecord(type, isCandidate).id };
  }

  pickTeam(role: RequiredRole, isCandidate: (team: Team) => boolean = () => true) {
    return this.pickRecord('team', (team) => !team.archived && isCandidate(team) && this.hasRole(team.id, role));
  }

  /** Returns null or the id of a record in the team. A `teamId` of null picks among personal records. */
  pickOptionalId(type: 'category' | 'project' | 'expense', teamId: string | null) {
    return this.pickItem([null, ...this.listRecords(type, (record) => record.teamId === teamId).map(({ id }) => id)]);
  }

  listMembers(teamId: string) {
    return sortMembers(this.view.list('membership', 'teamId', teamId));
  }

  listCurrentMemberIds(teamId: string) {
    return this.listMembers(teamId)
      .filter(isCurrentMember)
      .map(({ id }) => id);
  }

  findOwnMember(teamId: string) {
    return this.view.list('membership', 'teamId', teamId).find(({ userId }) => userId === this.userId);
  }

  hasRole(teamId: string, role: RequiredRole) {
    return hasRole(this.findOwnMember(teamId), role);
  }
}
