/** The sync calls in memory, on the same rules as the real server. It can be set to delay, fail or refuse. */
import type { AxiosAdapter } from 'axios';

import { instantAt, type Instant } from '@/core/dates';
import { Refusal, problem, type ErrorCode, type Problem } from '@/core/errors';
import { parseInput } from '@/core/fields';
import {
  correctedTime,
  pushSchema,
  type PullPage,
  type PushReply,
  type PushRequest,
  type Session,
} from '@/core/protocol';
import type { Business, Member } from '@/core/records';
import { lockout } from '@/core/rights';
import type { Account } from '@/src/api/api';
import { ServerRefusal } from '@/src/api/http';
import { takingTurns } from '@/src/data/storage/turns';

import { MemoryShop } from './memory-shop';

type User = Pick<Session, 'uid' | 'email'>;

interface Seat {
  shop: MemoryShop;
  business: Business;
  member: Member;
}

function deny(status: number, code: ErrorCode): never {
  throw new ServerRefusal(problem(code), status);
}

export class SyncServer {
  delayMs = 0;
  /** `request`: calls never arrive. `reply`: they take effect, and their replies are lost. */
  failing: 'request' | 'reply' | null = null;
  /** Refuses the writes that it gives a reason for. */
  refusing: (write: PushRequest['writes'][number]) => Problem | null = () => null;
  pageSize = 1_000;

  private readonly shops: MemoryShop[] = [];
  private readonly users = new Map<string, User>();
  private readonly tokens = new Map<string, User>();
  private readonly refreshTokens = new Map<string, User>();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly newId: () => string,
    private readonly now: () => number = Date.now,
  ) {}

  /** Hand this to `Api.open` in place of the network. */
  readonly adapter: AxiosAdapter = async (config) => {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failing === 'request') throw new Error('Network Error');
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const input =
      config.method === 'get' ? config.params : typeof config.data === 'string' && JSON.parse(config.data);
    const [status, body] = await this.inTurn(() =>
      this.answer(`${config.method} ${config.url}`, token, input),
    );
    if (this.failing === 'reply') throw new Error('Network Error');
    return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
  };

  /** A session for this address. The account is made if it is new. */
  signIn(email: string): Session {
    const user = this.users.get(email) ?? { uid: this.newId(), email };
    const [token, refreshToken] = [this.newId(), this.newId()];
    this.users.set(email, user);
    this.tokens.set(token, user);
    this.refreshTokens.set(refreshToken, user);
    return { token, refreshToken, ...this.accountOf(user) };
  }

  /** Accepts the invitation that `member.save` made for this address. */
  join(email: string): Session {
    const { uid } = this.signIn(email);
    const seat = this.seatWhere((member) => member.email === email && member.status === 'invited');
    seat?.shop.change({ members: [{ ...seat.member, uid, status: 'active' }] });
    return this.signIn(email);
  }

  shopOf(email: string): MemoryShop {
    return this.seatWhere((member) => member.email === email)?.shop ?? deny(404, 'no_business');
  }

  setPremium(ownerEmail: string, premiumUntil: Instant): void {
    const seat = this.seatWhere((member) => member.email === ownerEmail);
    const premium = premiumUntil >= instantAt(this.now());
    seat?.shop.change({ businesses: [{ ...seat.business, premiumUntil, premium }] });
  }

  /** Answers with a function that puts this owner's shop back as it is now, between two calls. */
  dump(ownerEmail: string): () => Promise<void> {
    const restore = this.shopOf(ownerEmail).dump();
    return () => this.inTurn(async () => restore());
  }

  expireTokens(): void {
    this.tokens.clear();
  }

  endSessions(): void {
    this.tokens.clear();
    this.refreshTokens.clear();
  }

  private async answer(
    route: string,
    token: string,
    input: Record<string, string>,
  ): Promise<[number, unknown]> {
    try {
      if (route === 'post /auth/refresh') {
        return [
          200,
          this.signIn(this.refreshTokens.get(input.refreshToken ?? '')?.email ?? deny(401, 'signed_out')),
        ];
      }
      const user = this.tokens.get(token) ?? deny(401, 'signed_out');
      if (route === 'get /auth/session') return [200, this.accountOf(user)];
      if (route === 'get /sync') return [200, this.pull(user, input.since, input.device ?? token)];
      if (route !== 'post /sync') deny(404, 'not_found');
      const reply = await this.push(user, parseInput(pushSchema, input), token);
      return [reply.results.every(({ ok }) => ok) ? 200 : 422, reply];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return [error instanceof ServerRefusal ? error.status : 400, { error: error.problem }];
    }
  }

  private async push(user: User, request: PushRequest, token: string): Promise<PushReply> {
    const seat = this.admit(user, 'upload');
    const businessId =
      seat?.business.id ?? (request.writes[0]?.type === 'business.save' ? request.businessId : null);
    if (request.businessId && request.businessId !== businessId) deny(409, 'other_business');
    const shop = seat?.shop ?? new MemoryShop();
    if (request.cursor && shop.hasLost(request.cursor)) deny(409, 'history_lost');
    if (!seat) this.shops.push(shop);

    const deviceId = request.deviceId ?? token;
    const reply: PushReply = { results: [] };
    for (const write of request.writes) {
      const error = this.refusing(write);
      const times = { at: correctedTime(write.at, request.sentAt, this.now()), now: instantAt(this.now()) };
      const context = { ...user, ...times, deviceId, writeId: write.id, numbering: 'final' as const };
      reply.results.push(error ? { id: write.id, ok: false, error } : await shop.apply(write, context));
    }
    const mayRead = !seat || !lockout(seat.member, seat.business, 'read', instantAt(this.now()));
    return request.pull && mayRead ? { ...reply, page: this.pull(user, request.cursor, deviceId) } : reply;
  }

  private pull(user: User, since: string | null | undefined, deviceId: string): PullPage {
    const seat = this.admit(user, 'read');
    const now = instantAt(this.now());
    if (!seat) return { changes: {}, cursor: '', more: false, current: true, reset: Boolean(since), now };
    return seat.shop.page(since, seat.member, deviceId, this.pageSize, now);
  }

  private admit({ uid }: User, purpose: 'read' | 'upload'): Seat | undefined {
    const seat = this.seatWhere((member) => member.uid === uid);
    const code = seat && lockout(seat.member, seat.business, purpose, instantAt(this.now()));
    return code ? deny(403, code) : seat;
  }

  private accountOf(user: User): Account {
    const seat = this.seatWhere((member) => member.uid === user.uid);
    return {
      ...user,
      businessId: seat?.business.id ?? null,
      role: seat?.member.role ?? null,
      invitations: [],
    };
  }

  private seatWhere(matches: (member: Member) => boolean): Seat | undefined {
    for (const shop of this.shops) {
      const member = [...shop.books.changed('members').values()].find(
        (each) => !each.deleted && matches(each),
      );
      const business = member && shop.books.changed('businesses').get(member.businessId);
      if (business) return { shop, business, member };
    }
    return undefined;
  }
}
