/** A small client of the HTTP API. It knows nothing of the server but its address and its mail. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { COLLECTIONS, type Changes } from '@/core/collections';
import type { Problem } from '@/core/errors';
import type { PullPage, PushReply, Session, WriteResult } from '@/core/protocol';
import type { WriteData, WriteType } from '@/core/writes';
import type { CaughtMail } from '@/dev/mail-catcher';

export const TEST_PASSWORD = 'correct horse battery';
const MAIL_WAIT_MS = 30_000;

export interface Reply<Body = object> {
  status: number;
  headers: Headers;
  body: Body & { error?: Problem };
}

export interface TestWrite {
  id: string;
  at: string;
  type: string;
  data: unknown;
}

/** The latest form of every record that some pages carried. */
export type Books = Required<Changes>;

/** A write with an id of its own. Its data gets one too, unless it has one. */
export function write<Data extends object>(type: WriteType, data: Data, at = new Date().toISOString()) {
  return { id: randomUUID() as string, at, type, data: { id: randomUUID() as string, ...data } };
}

export function uniqueEmail(name = 'user'): string {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

export function shopSettings(settings: Partial<WriteData<'business.save'>> = {}): WriteData<'business.save'> {
  const usual = {
    name: 'Corner Shop',
    currency: 'USD',
    language: 'en',
    timeZone: 'UTC',
    defaultTaxRate: '0',
  };
  return { id: randomUUID(), ...usual, ...settings };
}

export function booksFrom(pages: readonly PullPage[]): Books {
  const lists = COLLECTIONS.map((collection) => {
    const records = pages.flatMap((page): { id: string }[] => page.changes[collection] ?? []);
    return [collection, [...new Map(records.map((record) => [record.id, record])).values()]];
  });
  return Object.fromEntries(lists) as Books;
}

function bodyOf<Body>({ status, body }: Reply<Body>): Body {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body).slice(0, 2000)}`);
  return body;
}

export class TestApi {
  constructor(
    readonly url: string,
    readonly mails: readonly CaughtMail[],
  ) {}

  async call<Body = object>(
    method: string,
    path: string,
    body?: unknown,
    token?: string,
  ): Promise<Reply<Body>> {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: JSON.parse((await response.text()) || '{}'),
    };
  }

  /** The six-digit code in the newest such mail to an address. Waits for one if there is none. */
  mailedCode(email: string): Promise<string> {
    return this.mailed(email, /^\d{6}$/m);
  }

  invitationCode(email: string): Promise<string> {
    return this.mailed(email, /^[A-Z0-9]{24}$/m);
  }

  async requestCode(email: string): Promise<string> {
    bodyOf(await this.call('POST', '/auth/code', { email }));
    return this.mailedCode(email);
  }

  async signUp(email = uniqueEmail(), password = TEST_PASSWORD): Promise<TestUser> {
    const code = await this.requestCode(email);
    const reply = await this.call<Session>('POST', '/auth/password', { email, code, password });
    return new TestUser(this, bodyOf(reply), password);
  }

  /** Each sign-in is another phone. */
  async signIn(email: string, password = TEST_PASSWORD): Promise<TestUser> {
    const reply = await this.call<Session>('POST', '/auth/session', { provider: 'email', email, password });
    return new TestUser(this, bodyOf(reply), password);
  }

  /** A new account that owns a new shop. */
  async openShop(
    settings?: Partial<WriteData<'business.save'>>,
    email = uniqueEmail('owner'),
  ): Promise<TestUser> {
    const owner = await this.signUp(email);
    await owner.foundShop(settings);
    return owner;
  }

  private async mailed(email: string, pattern: RegExp): Promise<string> {
    for (const end = Date.now() + MAIL_WAIT_MS; Date.now() < end; await sleep(10)) {
      const found = this.mails
        .flatMap(({ to, text }) => (to === email && pattern.exec(text)?.[0]) || [])
        .at(-1);
      if (found) return found;
    }
    throw new Error(`No mail with a code reached ${email}`);
  }
}

/** One signed-in phone. */
export class TestUser {
  constructor(
    readonly api: TestApi,
    public session: Session,
    readonly password = TEST_PASSWORD,
  ) {}

  get email(): string {
    return this.session.email;
  }

  get businessId(): string {
    if (!this.session.businessId) throw new Error(`${this.email} has no business`);
    return this.session.businessId;
  }

  call<Body = object>(method: string, path: string, body?: unknown): Promise<Reply<Body>> {
    return this.api.call<Body>(method, path, body, this.session.token);
  }

  /** The reply, whatever it is. `envelope` adds to the body or overrides it. */
  push(writes: readonly TestWrite[], envelope: object = {}): Promise<Reply<PushReply>> {
    return this.call('POST', '/sync', { sentAt: new Date().toISOString(), writes, ...envelope });
  }

  /** Pushes any number of writes, in batches. Throws unless every one is accepted. */
  async save(...writes: TestWrite[]): Promise<WriteResult[]> {
    const results: WriteResult[] = [];
    while (writes.length > 0) results.push(...bodyOf(await this.push(writes.splice(0, 500))).results);
    return results;
  }

  pull(since?: string, query: Record<string, string> = {}): Promise<Reply<PullPage>> {
    return this.call('GET', `/sync?${new URLSearchParams({ ...(since && { since }), ...query })}`);
  }

  /** Every page up to the last. */
  async pages(since?: string, query?: Record<string, string>): Promise<PullPage[]> {
    const page = bodyOf(await this.pull(since, query));
    return page.more ? [page, ...(await this.pages(page.cursor, query))] : [page];
  }

  async pullAll(since?: string): Promise<Books & { cursor: string }> {
    const pages = await this.pages(since);
    return { ...booksFrom(pages), cursor: pages.at(-1)!.cursor };
  }

  async foundShop(settings?: Partial<WriteData<'business.save'>>): Promise<string> {
    const data = shopSettings(settings);
    await this.save(write('business.save', data));
    this.session = { ...this.session, businessId: data.id, role: 'owner' };
    return data.id;
  }

  /** Invites a cashier, unless told otherwise. The shop needs Premium. */
  async invite(terms: Partial<WriteData<'member.save'>> = {}): Promise<WriteData<'member.save'>> {
    const role = terms.role ?? 'cashier';
    const usual = { email: uniqueEmail(role), role, maxDiscountPct: '10', canVoid: false };
    const invitation = write('member.save', { ...usual, ...terms });
    await this.save(invitation);
    return invitation.data;
  }

  /** Joins by the session's first invitation, unless given another or a mailed code. */
  async join(claim: object = { invitationId: this.session.invitations[0]?.id }): Promise<void> {
    this.session = bodyOf(await this.call<Session>('POST', '/auth/join', claim));
  }

  /** Invites someone, who signs up and joins. `member` is what the owner saved, for saving again. */
  async hire(terms?: Partial<WriteData<'member.save'>>): Promise<TestStaff> {
    const member = await this.invite(terms);
    const staff = await this.api.signUp(member.email);
    await staff.join();
    return Object.assign(staff, { member });
  }
}

export type TestStaff = TestUser & { member: WriteData<'member.save'> };
