import { createStore } from 'zustand/vanilla';

import { problem, refuse, type Problem } from '@/core/errors';
import type { Session } from '@/core/protocol';
import type { KeyValueStorage, SecretStorage } from '@/src/services/storage';

import { ServerRefusal, createCall, type Call, type HttpSettings, type Request } from './http';

type Tokens = Pick<Session, 'token' | 'refreshToken' | 'uid'>;
export type Account = Omit<Session, 'token' | 'refreshToken'>;

export interface SessionState {
  account: Account | null;
  /** Why the server ended the last session, for Sign-in to show. */
  ended: Problem | null;
}

export interface ApiSettings extends HttpSettings {
  storage: KeyValueStorage;
  secrets: SecretStorage;
}

const ACCOUNT_KEY = 'account';
const TOKENS_KEY = 'session';

/** The server, and who is signed in to it on this phone. */
export class Api {
  readonly session = createStore<SessionState>(() => ({ account: null, ended: null }));
  /** For the calls that come before a session. */
  readonly callSignedOut: Call;
  private tokens: Tokens | null = null;
  private renewal: Promise<void> | null = null;

  private constructor(private readonly settings: ApiSettings) {
    this.callSignedOut = createCall(settings);
  }

  /** Picks up the stored session without the network, so a returning user starts offline too. */
  static async open(settings: ApiSettings): Promise<Api> {
    const api = new Api(settings);
    const stored = await Promise.all([
      settings.storage.getItem(ACCOUNT_KEY),
      settings.secrets.read(TOKENS_KEY),
    ]);
    const account: Account | null = JSON.parse(stored[0] ?? 'null');
    const tokens: Tokens | null = JSON.parse(stored[1] ?? 'null');
    if (account && tokens?.uid === account.uid) {
      api.tokens = tokens;
      api.session.setState({ account });
    } else if (tokens) {
      // The iOS keychain outlives an uninstall, and the account record does not.
      await settings.secrets.remove(TOKENS_KEY);
    }
    return api;
  }

  /** Takes on the session that a sign-in call answered with. */
  async begin({ token, refreshToken, ...account }: Session): Promise<void> {
    const tokens = { token, refreshToken, uid: account.uid };
    // Stored before it is used: its first use retires the refresh token before it.
    await this.settings.secrets.write(TOKENS_KEY, JSON.stringify(tokens));
    this.tokens = tokens;
    await this.setAccount(account);
  }

  /** Asks the server for the account's present business, role and invitations. */
  async reloadAccount(): Promise<void> {
    const account = await this.call<Account>({ url: '/auth/session' });
    if (account.uid === this.tokens?.uid) await this.setAccount(account);
  }

  /** Works offline. The books and their unsent writes stay, for this user's next sign-in. */
  async signOut(): Promise<void> {
    if (this.tokens)
      this.send({ method: 'DELETE', url: '/auth/session' }, this.tokens).catch(() => undefined);
    await this.forget(null);
  }

  readonly call: Call = (request) => this.callAs(this.tokens?.uid)(request);

  /** Calls that only ever go out under one user, whoever has signed in since. A 401 gets one refresh. */
  callAs(uid: string | undefined): Call {
    const current = (): Tokens =>
      this.tokens && this.tokens.uid === uid ? this.tokens : refuse('signed_out');
    return async <T>(request: Request): Promise<T> => {
      const used = current();
      try {
        return await this.send<T>(request, used);
      } catch (error) {
        if (!(error instanceof ServerRefusal && error.status === 401)) throw error;
        if (current() === used)
          await (this.renewal ??= this.renew(used).finally(() => (this.renewal = null)));
        return this.send<T>(request, current());
      }
    };
  }

  private send<T>(request: Request, { token }: Tokens): Promise<T> {
    return this.callSignedOut({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  }

  private async renew(used: Tokens): Promise<void> {
    try {
      const data = { refreshToken: used.refreshToken };
      const session = await this.callSignedOut<Session>({ method: 'POST', url: '/auth/refresh', data });
      if (session.uid !== used.uid) refuse('unreachable');
      if (this.tokens === used) await this.begin(session);
    } catch (error) {
      if (error instanceof ServerRefusal && error.status === 401 && this.tokens === used) {
        await this.forget(problem('signed_out'));
      }
      throw error;
    }
  }

  private async setAccount({ uid, email, businessId, role, invitations }: Account): Promise<void> {
    const account = { uid, email, businessId, role, invitations };
    const text = JSON.stringify(account);
    if (text === JSON.stringify(this.session.getState().account)) return;
    await this.settings.storage.setItem(ACCOUNT_KEY, text);
    this.session.setState({ account, ended: null });
  }

  private async forget(ended: Problem | null): Promise<void> {
    this.tokens = null;
    this.session.setState({ account: null, ended });
    await Promise.all([
      this.settings.secrets.remove(TOKENS_KEY),
      this.settings.storage.multiRemove([ACCOUNT_KEY]),
    ]);
  }
}
