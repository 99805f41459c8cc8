import { SyncServer } from '@/dev/stand-ins/sync-server';

import { dice } from '../support/dice';

/** The sync stand-in with a clock of its own. Small pages make every pull a long one. */
export function memoryBackend(seed: number) {
  const roll = dice(-seed);
  let time = Date.parse('2027-03-01T08:00:00Z');
  const server = new SyncServer(roll.uuid, () => time);
  server.pageSize = roll.pick([3, 12, 1_000]);

  return {
    url: '',
    adapter: server.adapter,
    now: () => time,
    letTimePass: () => (time += roll.between(1_000, 3_600_000)),
    signUp: (email) => server.signIn(email),
    join: (email) => server.join(email),
    grantPremium: (email) => server.setPremium(email, '2099-01-01T00:00:00.000Z'),
    expireTokens: () => server.expireTokens(),
    dump: (email) => server.dump(email),
  };
}
