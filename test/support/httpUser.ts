import { randomUUID } from 'node:crypto';
import { TestUser } from './testUser';

/** Sends a GET, or a POST if there is a `body`. Returns the status, the headers and the parsed or raw body. */
export async function sendRequest(url, body?, token?) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJsonBody = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJsonBody ? JSON.parse(bytes.toString()) : bytes,
  };
}

export class HttpUser extends TestUser {
  constructor(
    public serverUrl: string,
    public session,
    name,
    email,
    public password: string
  ) {
    super(session.userId, name, email);
  }

  sendRequest(path, body?) {
    return sendRequest(this.serverUrl + path, body, this.session.token);
  }

  /** Returns the body, and throws on an error status. */
  async requestJson(path, body?) {
    const response = await this.sendRequest(path, body);
    if (response.status >= 400) throw new Error(`${path} returned status ${response.status}: ${response.body.message}`);
    return response.body;
  }

  async pushMutations(mutations) {
    return (await this.requestJson('/mutations', { mutations })).results;
  }

  pullPage(since) {
    return this.requestJson(`/sync?since=${since}`);
  }

  async joinTeam(memberId, manager) {
    const { code } = await manager.requestJson('/invites', { memberId });
    await this.requestJson('/invites/accept', { code });
  }
}

/** Creates an account with a mailed code and a generated password. */
export async function signUpOverHttp(serverUrl, mailbox, name) {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  await sendRequest(`${serverUrl}/auth/code`, { email });
  const { body: session } = await sendRequest(`${serverUrl}/auth/set-password`, {
    email,
    password,
    code: mailbox.getLastCode(email),
  });
  const user = new HttpUser(serverUrl, session, name, email, password);
  await user.runCommand('user.update', { id: user.id, name });
  return user;
}
