import { z } from 'zod';
import { parseJson } from '@/core/parseJson';
import { sessionSchema, type Session } from '@/core/users/credentials';
import { commonStrings } from '@/src/constants/common.strings';
import type { SessionStore } from '@/src/store/sessionStore';

const DEFAULT_TIMEOUT_MS = 30_000;

/** The server answered with an error status. `message` is meant for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string
  ) {
    super(message);
  }
}

/** The API did not answer: no connection, a timeout, or a reply from a proxy or captive portal. */
export class NetworkError extends Error {}

export interface RequestOptions {
  /** A JSON value or `FormData`. A request with a body is a POST. */
  body?: unknown;
  query?: Record<string, string | number | undefined>;
  timeoutMs?: number;
}

type BodyReader<Result> = (response: Response) => Promise<Result>;

const errorBodySchema = z.object({ message: z.string() });

export class ApiClient {
  private refreshPromise: Promise<Session> | null = null;

  constructor(
    readonly baseUrl: string,
    private readonly fetchResponse: typeof fetch,
    private readonly sessions: SessionStore
  ) {}

  /** Sends a request that needs no session. */
  requestPublicJson(path: string, options: RequestOptions): Promise<unknown> {
    return this.send(path, options, null, (response) => response.json());
  }

  /** Sends a request with the session of `userId`. A 401 triggers one refresh and one retry. */
  async requestAs<Result>(
    userId: string,
    path: string,
    options: RequestOptions,
    readBody: BodyReader<Result>
  ): Promise<Result> {
    const session = this.requireSession(userId, this.sessions.getSession());
    try {
      return await this.send(path, options, session.token, readBody);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      // Another tab or request has renewed the session. That one may have expired as well, so it gets its own refresh.
      const stored = this.requireSession(userId, await this.sessions.loadSession());
      if (stored.token !== session.token) return this.requestAs(userId, path, options, readBody);

      this.refreshPromise ??= this.refreshSession(session).finally(() => (this.refreshPromise = null));
      const renewed = this.requireSession(userId, await this.refreshPromise);
      return this.send(path, options, renewed.token, readBody).catch((retryError: unknown) =>
        this.expireOnUnauthorized(retryError)
      );
    }
  }

  /** One user's queue must never be sent with another user's token. */
  private requireSession(userId: string, session: Session | null): Session {
    if (session?.userId !== userId) throw new ApiError(401, 'Sign in again');
    return session;
  }

  private async refreshSession(expired: Session): Promise<Session> {
    const body = await this.requestPublicJson('/auth/refresh', { body: { refreshToken: expired.refreshToken } }).catch(
      async (error: unknown) => {
        if (error instanceof ApiError && error.status === 410) await this.sessions.clearDeletedUser(expired.userId);
        return this.expireOnUnauthorized(error);
      }
    );
    this.requireSession(expired.userId, this.sessions.getSession());
    const session = sessionSchema.parse(body);
    await this.sessions.saveSession(session);
    return session;
  }

  private async expireOnUnauthorized(error: unknown): Promise<never> {
    if (error instanceof ApiError && error.status === 401) await this.sessions.clearSession({ wasExpired: true });
    throw error;
  }

  private async send<Result>(
    path: string,
    { body, query = {}, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
    token: string | null,
    readBody: BodyReader<Result>
  ): Promise<Result> {
    const url = new URL(this.baseUrl + path);
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) url.searchParams.set(name, String(value));

    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (body !== undefined && !(body instanceof FormData)) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await this.fetchResponse(url.href, {
        method: body === undefined ? 'GET' : 'POST',
        headers,
        body: body instanceof FormData ? body : JSON.stringify(body),
        signal: controller.signal,
      });
      if (response.ok) return await readBody(response);
      const errorBody = parseJson(errorBodySchema, await response.text());
      if (errorBody) throw new ApiError(response.status, errorBody.message);
      // A proxy's size limit answers with a page, and retrying the same request would never succeed.
      if (response.status === 413) throw new ApiError(413, commonStrings.errors.tooLarge);
      throw new Error(`status ${response.status} without a JSON body`);
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new NetworkError(`request to ${path} failed`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }
}

/** The API as one signed-in user. Both functions throw `ApiError` or `NetworkError`. */
export interface UserApi {
  requestJson<Result = unknown>(path: string, options?: RequestOptions): Promise<Result>;
  requestBytes(path: string, options?: RequestOptions): Promise<ArrayBuffer>;
}

export function createUserApi(client: ApiClient, userId: string): UserApi {
  return {
    requestJson: (path, options = {}) => client.requestAs(userId, path, options, (response) => response.json()),
    requestBytes: (path, options = {}) => client.requestAs(userId, path, options, (response) => response.arrayBuffer()),
  };
}
