const password = 'sample-shop';

/** They exist only in a database that the sample shop was put into. */
export const SAMPLE_LOGINS = {
  owner: { email: 'owner@example.com', password },
  manager: { email: 'manager@example.com', password },
  cashier: { email: 'cashier@example.com', password },
  free: { email: 'free@example.com', password },
};
