import { randomUUID } from 'node:crypto';
import { startPriceFeed } from '@/dev/priceFeed';
import { sendRequest } from '@/test/support/httpUser';
import { buildQuote } from '@/test/support/investments';
import { startTestServer } from '@/test/support/testServer';
import { SIGNED_IN } from './roles';

const CATCH_ALL_MESSAGE = 'This change could not be saved';

/** A refused call may write to these: they count attempts and store refusals. */
const BOOKKEEPING_TABLES = ['throttles', 'sign_in_codes', 'mutation_results'];

// The log is written in the transaction of the write, so it holds only what was committed.
const WRITE_LOG_SQL = `
  create unlogged table write_log (table_name text);
  create function log_write() returns trigger language plpgsql
    as 'begin insert into write_log values (tg_table_name); return null; end'`;

export function isRoute(operation) {
  return operation.includes(' ');
}

/** True for a 4xx that wrote nothing and came from a check, not from the server catching an unexpected error. */
export function isCleanRefusal({ status, message, writtenTables }) {
  const isDeliberate = status >= 400 && status < 500 && Boolean(message) && message !== CATCH_ALL_MESSAGE;
  return isDeliberate && writtenTables.length === 0;
}

function toText(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function listDefinedEntries(values) {
  return Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
}

/** A `{name, bytes}` value becomes a file part, and any other a text part. */
function toFormData(form) {
  const formData = new FormData();
  for (const [field, value] of listDefinedEntries(form)) {
    if (value?.bytes === undefined) formData.append(field, toText(value));
    else {
      const content = Buffer.isBuffer(value.bytes) ? value.bytes : toText(value.bytes);
      formData.append(field, new Blob([content]), toText(value.name));
    }
  }
  return formData;
}

function buildPath(template, { params, query }) {
  const path = template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(`${toText(params?.[name])}`.toWellFormed())
  );
  return `${path}?${new URLSearchParams(listDefinedEntries(query).map(([name, value]) => [name, toText(value)]))}`;
}

/** The test server, a user for each role, and a log of the tables that the server writes to. */
export class PermissionHarness {
  server;
  users;
  private feed;

  async start() {
    this.feed = await startPriceFeed((symbol) => ({ body: buildQuote('12.50', { symbol }) }));
    this.server = await startTestServer({ PRICE_FEED_URL: this.feed.url });

    const tables = await this.server.queryRows("select tablename from pg_tables where schemaname = 'public'");
    const triggers = tables
      .map(({ tablename }) => tablename)
      .filter((name) => !BOOKKEEPING_TABLES.includes(name))
      .map(
        (name) =>
          `create trigger log after insert or update or delete on ${name} for each row execute function log_write()`
      );
    await this.server.queryRows([WRITE_LOG_SQL, ...triggers].join(';'));
  }

  async stop() {
    await this.server.stop();
    await this.feed.stop();
  }

  async signUpUsers() {
    await this.resetThrottles();
    const users = await Promise.all(SIGNED_IN.map(this.server.signUp));
    return Object.fromEntries(users.map((user) => [user.name, user]));
  }

  async replaceUsers() {
    this.users = await this.signUpUsers();
  }

  resetThrottles() {
    return this.server.queryRows('delete from throttles');
  }

  async buildInput(row, users = this.users) {
    await this.resetThrottles();
    return row.buildInput({ ...users, server: this.server });
  }

  /** Runs `send` and returns its result with `writtenTables`, the names of the tables that changed meanwhile. */
  async trackWrites(send) {
    await this.server.queryRows('delete from write_log; delete from throttles');
    const result = await send();
    const rows = await this.server.queryRows('select distinct table_name from write_log order by 1');
    return { ...result, writtenTables: rows.map((row) => row.table_name) };
  }

  /** Calls a command or a route, signed out if `user` is undefined. Returns `{status, message, writtenTables}`. */
  callOperation(user, operation, input, mutationFields = {}) {
    return this.trackWrites(() =>
      isRoute(operation)
        ? this.callRoute(user, operation, input)
        : this.callCommand(user, { id: randomUUID(), type: operation, input, ...mutationFields })
    );
  }

  /** Maps each of `ids` that names a record to the number of users who can see that record. */
  async countAudiences(ids) {
    const rows = await this.server.queryRows(
      'select record_id, count(*) from feed_entries where record_id = any($1) and is_visible group by 1',
      [ids]
    );
    return new Map(rows.map((row) => [row.record_id, row.count]));
  }

  private async callRoute(user, operation, input) {
    const [method, template] = operation.split(' ');
    const postBody = input.form ? toFormData(input.form) : (input.body ?? {});
    const url = this.server.url + buildPath(template, input);
    const { status, body } = await sendRequest(url, method === 'GET' ? undefined : postBody, user?.session.token);
    return { status, message: body.message, body };
  }

  private async callCommand(user, mutation) {
    const response = await this.callRoute(user, 'POST /mutations', { body: { mutations: [mutation] } });
    return response.body.results?.[0] ?? response;
  }
}
