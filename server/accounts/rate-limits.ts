import type { RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { refuse } from '@/core/errors';

import type { Database } from '../db/database';
import { asDatabaseError } from '../db/outage';
import { hashToken } from './secrets';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** A mobile network puts many phones behind one address, so the limits on one account do the real work. */
const ALLOWANCES = {
  address: { points: 3_000, duration: MINUTE },
  mailedCodes: { points: 10, duration: 15 * MINUTE },
  wrongCodes: { points: 20, duration: 6 * HOUR },
  wrongPasswords: { points: 10, duration: 15 * MINUTE },
};

type Limit = keyof typeof ALLOWANCES;

function failed(reason: unknown): never {
  if (reason instanceof RateLimiterRes) refuse('rate_limited');
  throw asDatabaseError(reason);
}

/** Counts are kept in the database, under a hash of the account or address. */
export class RateLimits {
  constructor(private readonly db: Database) {}

  readonly byAddress: RequestHandler = async (request, _response, next) => {
    await this.spend('address', request.ip ?? '');
    next();
  };

  async spend(limit: Limit, subject: string): Promise<void> {
    await this.limiter(limit).consume(this.keyOf(subject)).catch(failed);
  }

  /**
   * Makes a guess, and counts it only if it is wrong. The count is read again after a right guess, so that
   * one hidden in a burst of wrong ones is refused like them.
   */
  async guess(limit: Limit, subject: string, isRight: () => Promise<boolean>): Promise<boolean> {
    await this.check(limit, subject);
    const right = await isRight();
    await (right ? this.check(limit, subject) : this.spend(limit, subject));
    return right;
  }

  async forgive(limit: Limit, subject: string): Promise<void> {
    await this.limiter(limit).delete(this.keyOf(subject)).catch(failed);
  }

  private async check(limit: Limit, subject: string): Promise<void> {
    const count = await this.limiter(limit).get(this.keyOf(subject)).catch(failed);
    if (count?.remainingPoints === 0) refuse('rate_limited');
  }

  private keyOf(subject: string): string {
    return hashToken(subject).toString('base64url');
  }

  private limiter(limit: Limit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...ALLOWANCES[limit],
      keyPrefix: limit,
      storeClient: this.db.sequelize,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}
