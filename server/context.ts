import type { Logger } from 'pino';

import type { RateLimits } from './accounts/rate-limits';
import type { Chore } from './chore';
import type { Database } from './db/database';
import type { IdentityOptions, Providers } from './identity/providers';
import type { Mailer } from './mailer';
import type { PurchaseVerifier } from './premium/routes';
import type { Settings } from './settings';

/** What the routes are given. None of it holds state: any process can answer any call. */
export interface Context {
  /** Here `publicUrl` has no slash at its end. */
  settings: Settings & { publicUrl: string };
  db: Database;
  log: Logger;
  mailer: Mailer;
  limits: RateLimits;
  invitationMail: Chore;
  revocations: Chore;
  providers: Providers;
  identity?: IdentityOptions;
  purchases?: PurchaseVerifier;
}
