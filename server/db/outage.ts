import { DatabaseError as PostgresError } from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATEs for a lost connection, a standby, a deadlock, a lack of room, a lock's timeout and a shutdown. */
const PASSING = /^(08|25006|25P03|40|53|55P03|57)/;

/** Gives a failure that came straight from the driver the form of those that come through Sequelize. */
export function asDatabaseError(error: unknown): Error {
  return error instanceof ConnectionError ? error : new DatabaseError(error as Error & { sql: string });
}

/** Whether the database failed rather than the call, so that the same call may work later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  return !(error.parent instanceof PostgresError) || PASSING.test(error.parent.code ?? '');
}
