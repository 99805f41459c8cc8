import { isDay } from '@/core/dates';

import { openDatabase } from './db/database';
import { setPremiumDay } from './premium/premium';
import { SetupError, exitWith, readDatabaseUrl } from './settings';

async function main([email, day, ...extra]: string[]): Promise<void> {
  if (!email || !day || extra.length > 0) {
    throw new SetupError(`Usage: npm run premium -- <owner's email> <YYYY-MM-DD>`);
  }
  if (!isDay(day)) throw new SetupError(`${day} is not a date in the form YYYY-MM-DD.`);

  const db = await openDatabase(readDatabaseUrl(process.env), 1);
  try {
    if (!(await db.sequelize.getQueryInterface().tableExists('businesses'))) {
      throw new SetupError('The database at DATABASE_URL has no books. Start the server on it first.');
    }
    const { premium, premiumUntil } = await setPremiumDay(db, email.trim().toLowerCase(), day);
    console.log(`Premium ${premium ? 'runs until' : 'ended at'} ${premiumUntil}.`);
  } finally {
    await db.close();
  }
}

main(process.argv.slice(2)).catch(exitWith);
