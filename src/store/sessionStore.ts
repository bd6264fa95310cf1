import { createStore } from 'zustand/vanilla';
import { parseJson } from '@/core/parseJson';
import { sessionSchema, type Session } from '@/core/users/credentials';
import type { KeyValueStorage } from './keyValueStorage';
import { StorageFullError } from './replica';

const SESSION_KEY = 'session';

interface SessionState {
  session: Session | null;
  /** True after the server, rather than the user, ended the session. */
  wasExpired: boolean;
  /** The id of the user whom the server last reported as deleted. Nothing of theirs stays on the device. */
  deletedUserId: string | null;
}

export class SessionStore {
  readonly state = createStore<SessionState>(() => ({ session: null, wasExpired: false, deletedUserId: null }));

  constructor(private readonly storage: KeyValueStorage) {}

  getSession(): Session | null {
    return this.state.getState().session;
  }

  /** Reads the stored session, which another browser tab may have renewed or removed. */
  async loadSession(): Promise<Session | null> {
    const session = parseJson(sessionSchema, await this.storage.getItem(SESSION_KEY)) ?? null;
    this.state.setState({ session });
    return session;
  }

  async saveSession(session: Session): Promise<void> {
    await this.storage.setItem(SESSION_KEY, JSON.stringify(session)).catch((cause: unknown) => {
      throw new StorageFullError('the session could not be written', { cause });
    });
    this.state.setState({ session, wasExpired: false });
  }

  async clearSession({ wasExpired }: { wasExpired: boolean }): Promise<void> {
    await this.storage.multiRemove([SESSION_KEY]);
    this.state.setState({ session: null, wasExpired });
  }

  async clearDeletedUser(deletedUserId: string): Promise<void> {
    this.state.setState({ deletedUserId });
    await this.clearSession({ wasExpired: false });
  }

  isUserDeleted(userId: string): boolean {
    return this.state.getState().deletedUserId === userId;
  }
}
