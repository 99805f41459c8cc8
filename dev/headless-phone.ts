/** The app's own data layer with no screen: it fills the sample shop, and stands for a phone in tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import { refuse } from '@/core/errors';
import type { Session } from '@/core/protocol';
import { Api, type ApiSettings } from '@/src/api/api';
import { openBooks, type Books, type BooksSettings } from '@/src/data/books';
import { foundShop, type ShopDetails } from '@/src/data/lifecycle';

import { memoryFiles, memorySecrets, memoryStorage } from './stand-ins/memory-storage';

export type PhoneParts = ApiSettings & Pick<BooksSettings, 'files' | 'newId' | 'now'>;

export interface HeadlessPhone {
  parts: PhoneParts;
  api: Api;
  books: Books;
}

export interface PhoneStart extends Partial<PhoneParts> {
  /** Leave it out to start again on what the phone has stored, as in `startPhone(phone.parts)`. */
  session?: Session;
  /** Set up for an account that has no business yet. */
  shop?: ShopDetails;
}

/** Opens the books without syncing. Whatever part is not given is held in memory. */
export async function startPhone({ session, shop, ...given }: PhoneStart): Promise<HeadlessPhone> {
  const inMemory = { storage: memoryStorage(), secrets: memorySecrets(), files: memoryFiles() };
  const parts: PhoneParts = { serverUrl: '', newId: randomUUID, now: Date.now, ...inMemory, ...given };
  const api = await Api.open(parts);
  if (session) await api.begin(session);

  const { uid, email, businessId } = api.session.getState().account ?? refuse('signed_out');
  const settings = { ...parts, uid, email, businessId: businessId ?? parts.newId(), call: api.callAs(uid) };
  if (!businessId) {
    await foundShop(settings, shop ?? refuse('no_business'));
    await api.reloadAccount();
  }
  return { parts, api, books: await openBooks(settings) };
}
