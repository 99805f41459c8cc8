/** Apple's refresh tokens are kept as they are, to be revoked one day. They are useless without the operator's key. */
export const identities = `
CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  uid uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vouched boolean NOT NULL,
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (uid);

CREATE TABLE relays (
  state_hash bytea PRIMARY KEY,
  provider text NOT NULL,
  app_state text NOT NULL,
  app_url text NOT NULL,
  nonce_hash bytea NOT NULL,
  code_challenge text NOT NULL,
  code_hash bytea UNIQUE,
  sealed_token text,
  token_hash bytea,
  refresh_token text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON relays (token_hash);

CREATE TABLE used_nonces (
  nonce_hash bytea PRIMARY KEY,
  retry_hash bytea,
  session_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE revocations (
  refresh_token text PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL DEFAULT now() + interval '30 days'
);

CREATE TABLE deleted_accounts (
  uid_hash bytea PRIMARY KEY,
  business_hash bytea,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '1 year'
);
CREATE INDEX ON deleted_accounts (business_hash);
CREATE INDEX ON deleted_accounts (expires_at);
`;
