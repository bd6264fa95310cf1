import { randomInt, randomUUID } from 'node:crypto';
import { parseOrRefuse, Refusal } from '@/core/commands/refusal';
import { pushRequestSchema } from '@/core/sync/protocol';
import { acceptInvite, describeInvite, openInvite } from '@/core/teams/invites';
import { MemoryServer } from './memoryServer';

export const FAKE_API_URL = 'https://api.tallykin.test';

function createResponse(status, body) {
  const text = JSON.stringify(body);
  return {
    ok: status < 400,
    status,
    text: async () => text,
    json: async () => JSON.parse(text),
    arrayBuffer: async () => body,
  };
}

/** The HTTP API in memory. Hand `fetch` to the app. Tests add endpoints to `routes`. */
export class FakeApi extends MemoryServer {
  isOffline = false;
  /** The last code mailed to each address. */
  mailedCodes = new Map();
  userIdsByToken = new Map();
  private loginsByEmail = new Map();
  private memberIdsByCode = new Map();

  publicRoutes = {
    'POST /auth/code': ({ body }) => void this.mailedCodes.set(body.email, String(randomInt(10 ** 7, 10 ** 8))),
    'POST /auth/set-password': async ({ body: { email, code, password } }) => {
      if (this.mailedCodes.get(email) !== code) throw new Refusal(400, 'This code is wrong or has expired');
      const userId = this.loginsByEmail.get(email)?.userId ?? (await this.signUp('', email)).id;
      this.loginsByEmail.set(email, { userId, password });
      return this.createSession(userId);
    },
    'POST /auth/sign-in': ({ body: { email, password } }) => {
      const login = this.loginsByEmail.get(email);
      if (login?.password !== password) throw new Refusal(401, 'The email or password is wrong');
      return this.createSession(login.userId);
    },
    'POST /auth/refresh': ({ body }) => this.createSession(this.requireUserId(body.refreshToken)),
  };

  /** Keyed by method and path. A trailing UUID is matched as `:id`. Handlers get `{userId, body, query, id}`. */
  routes = {
    'POST /auth/sign-out': () => ({}),
    'POST /mutations': async ({ userId, body }) => ({
      results: await this.pushMutations(userId, parseOrRefuse(pushRequestSchema, body).mutations),
    }),
    'GET /sync': ({ userId, query }) => this.pullChanges(userId, Number(query.since)),
    'GET /activity': ({ query }) => ({ records: this.view.list('activity', 'entityId', query.entityId) }),
    'GET /notifications': ({ userId }) => ({ records: this.view.list('notification', 'userId', userId) }),
    'POST /invites': async ({ userId, body: { memberId, email } }) => {
      await this.runServerCommand(userId, (context) => openInvite(context, memberId, email));
      const code = String(randomInt(10 ** 9, 10 ** 10));
      this.memberIdsByCode.set(code, memberId);
      this.mailedCodes.set(email, code);
      return { code, link: `${FAKE_API_URL}/groups/join?code=${code}` };
    },
    'POST /invites/preview': ({ userId, body }) =>
      this.runServerCommand(userId, (context) => describeInvite(context, this.memberIdsByCode.get(body.code))),
    'POST /invites/accept': async (request) => {
      const summary = await this.routes['POST /invites/preview'](request);
      await this.runServerCommand(request.userId, (context) =>
        acceptInvite(context, this.memberIdsByCode.get(request.body.code))
      );
      return summary;
    },
  };

  fetch = async (url, { method, headers, body }) => {
    if (this.isOffline) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url);
    const id = /[\da-f-]{36}$/.exec(pathname)?.[0];
    const routeKey = `${method} ${id ? pathname.replace(id, ':id') : pathname}`;
    const request = {
      body: typeof body === 'string' ? JSON.parse(body) : body,
      query: Object.fromEntries(searchParams),
      id,
    };
    try {
      if (this.publicRoutes[routeKey]) return createResponse(200, (await this.publicRoutes[routeKey](request)) ?? {});
      const userId = this.requireUserId(headers.authorization?.replace('Bearer ', ''));
      if (!this.routes[routeKey]) throw new Refusal(404, `The fake API has no route ${routeKey}`);
      return createResponse(200, await this.routes[routeKey]({ ...request, userId }));
    } catch (error) {
      if (error instanceof Refusal) return createResponse(error.status, { message: error.message });
      throw error;
    }
  };

  createSession(userId) {
    const session = { token: randomUUID(), refreshToken: randomUUID(), userId };
    this.userIdsByToken.set(session.token, userId).set(session.refreshToken, userId);
    return session;
  }

  private requireUserId(token) {
    if (!this.userIdsByToken.has(token)) throw new Refusal(401, 'Sign in again');
    return this.userIdsByToken.get(token);
  }
}
