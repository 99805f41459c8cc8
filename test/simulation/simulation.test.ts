import axios from 'axios';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../support/server';
import { memoryBackend } from './memory-backend';
import { simulate } from './simulate';

describe('phones under faults, on the sync stand-in', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])('lose and double nothing, seed %i', async (seed) => {
    const counts = await simulate(seed, memoryBackend(seed));
    expect(counts.saved).toBeGreaterThan(100);
    expect(Math.min(counts.kills, counts['replies lost'])).toBeGreaterThan(0);
  });

  test('run the same way from the same seed', async () => {
    expect(await simulate(13, memoryBackend(13))).toEqual(await simulate(13, memoryBackend(13)));
  });
});

describe('the simulation catches', () => {
  test('a storage that says "saved" and keeps nothing', async () => {
    const forgetful = ({ storage }) => ({
      storage: {
        ...storage,
        setItem: async (key, value) => key.includes('/outbox/') || storage.setItem(key, value),
      },
    });
    await expect(simulate(1, memoryBackend(1), forgetful)).rejects.toThrow(
      /exactly once|neither on the server/,
    );
  });

  test('a pull that now and then hides which writes it includes', async () => {
    const secretive = ({ adapter }, roll) => ({
      adapter: async (config) => {
        const reply = await adapter(config);
        return roll.chance(0.3) ? { ...reply, data: reply.data.replace('"included"', '"hidden"') } : reply;
      },
    });
    await expect(simulate(2, memoryBackend(2), secretive)).rejects.toThrow(/exactly once/);
  });
});

describe('phones under faults, on the real server', () => {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  test.each([101, 102, 103])('lose and double nothing, seed %i', async (seed) => {
    const known = new Set();
    const backend = {
      url: server.url,
      adapter: axios.getAdapter('http'),
      now: Date.now,
      letTimePass: () => new Promise(setImmediate),
      signUp: async (email) =>
        (await (known.has(email) ? server.signIn(email) : known.add(email) && server.signUp(email))).session,
      join: async (email) => {
        const staff = await server.signUp(email);
        return staff.join().then(() => staff.session);
      },
      grantPremium: (email) => server.setPremium(email),
      expireTokens: () => server.sql(`UPDATE session_tokens SET expires_at = now() - interval '1 minute'`),
    };
    expect((await simulate(seed, backend)).saved).toBeGreaterThan(100);
  });
});
