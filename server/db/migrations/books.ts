/**
 * Quantities and rates are plain `numeric`, which keeps the spelling that it is given.
 *
 * Every secondary index that starts with the business is partial. Only a statement that names its condition
 * can use it, so the planner cannot take it for the primary key while it knows nothing of a shop's size.
 */
const MONEY = 'numeric(30, 2)';
const METHODS = `('cash', 'transfer', 'card', 'other')`;
const VERSIONED = 'version bigint NOT NULL, size integer NOT NULL';
const STAMPED = 'saved_at timestamptz NOT NULL, saved_by uuid NOT NULL, created_at timestamptz NOT NULL';

const STANDING = `
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (business_id, id),
  ${VERSIONED},
  ${STAMPED},
  deleted boolean NOT NULL`;

const history = (idType: string): string => `
  business_id uuid NOT NULL,
  id ${idType} NOT NULL,
  PRIMARY KEY (business_id, id),
  ${VERSIONED},
  date date NOT NULL`;

const FACT = `${history('uuid')}, created_at timestamptz NOT NULL, created_by uuid NOT NULL, voided json`;

const STANDING_TABLES = ['members', 'categories', 'products', 'customers', 'suppliers', 'reminders'];
const FACT_TABLES = ['documents', 'payments', 'adjustments'];
const HISTORY_TABLES = [...FACT_TABLES, 'stock_movements', 'activity'];
const each = (tables: string[], sql: (table: string) => string): string => tables.map(sql).join('\n');

export const books = `
CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  ${VERSIONED},
  ${STAMPED},
  owner_uid uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  logo_url text,
  address text,
  phone text,
  tax_id text,
  bank json,
  currency text NOT NULL,
  currency_locked boolean NOT NULL,
  language text NOT NULL,
  time_zone text NOT NULL,
  country text,
  default_tax_rate numeric NOT NULL,
  tax_included boolean NOT NULL,
  round_to ${MONEY},
  payment_term_days integer NOT NULL,
  footer text,
  reminder_message text,
  next_doc_number integer NOT NULL CHECK (next_doc_number > 0),
  design_id text NOT NULL,
  premium_until timestamptz
) WITH (fillfactor = 70);

CREATE TABLE members (${STANDING},
  uid uuid,
  email text NOT NULL,
  name text,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'cashier')),
  max_discount_pct numeric NOT NULL CHECK (max_discount_pct BETWEEN 0 AND 100),
  can_void boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'active', 'disabled'))
);
CREATE UNIQUE INDEX members_one_business ON members (uid) WHERE NOT deleted;

CREATE TABLE categories (${STANDING},
  name text NOT NULL,
  merged_into uuid
);

CREATE TABLE products (${STANDING},
  name text NOT NULL,
  price ${MONEY} NOT NULL CHECK (price >= 0),
  barcode text,
  cost ${MONEY} CHECK (cost >= 0),
  cost_at timestamptz,
  photo_url text,
  category_id uuid,
  track_stock boolean NOT NULL,
  tracked_since timestamptz,
  tracked_until timestamptz,
  stock_qty numeric NOT NULL,
  reorder_level numeric
);
CREATE INDEX products_by_category ON products (business_id, category_id) WHERE category_id IS NOT NULL;

CREATE TABLE customers (${STANDING},
  name text NOT NULL,
  phone text,
  email text,
  credit_limit ${MONEY} CHECK (credit_limit >= 0),
  balance ${MONEY} NOT NULL,
  last_entry text,
  last_payment_date date,
  last_payment_amount ${MONEY},
  reminded_at timestamptz,
  statement_url text
);

CREATE TABLE suppliers (${STANDING},
  name text NOT NULL,
  phone text,
  note text
);

CREATE TABLE reminders (${STANDING},
  customer_id uuid NOT NULL,
  remind_at timestamptz NOT NULL,
  message text NOT NULL,
  done boolean NOT NULL
);

CREATE TABLE documents (${FACT},
  type text NOT NULL CHECK (type IN ('receipt', 'invoice', 'credit_note')),
  number text NOT NULL,
  temp_number text NOT NULL,
  status text NOT NULL CHECK (status IN ('paid', 'partial', 'unpaid', 'voided')),
  customer_id uuid,
  customer_name text,
  currency text NOT NULL,
  fx_rate numeric NOT NULL CHECK (fx_rate > 0),
  tax_rate numeric NOT NULL,
  tax_included boolean NOT NULL,
  round_to ${MONEY},
  subtotal ${MONEY} NOT NULL,
  tax_amount ${MONEY} NOT NULL,
  rounding ${MONEY} NOT NULL,
  total ${MONEY} NOT NULL CHECK (total = subtotal + tax_amount + rounding),
  base_total ${MONEY} NOT NULL,
  amount_paid ${MONEY} NOT NULL,
  due ${MONEY} NOT NULL CHECK (due BETWEEN 0 AND base_total),
  due_date date,
  lines json NOT NULL,
  tenders json,
  settled_by json,
  credit_note_ids json,
  ref_doc_id uuid,
  ref_number text,
  refund_method text,
  unallocated ${MONEY},
  allocations json
);
CREATE INDEX documents_open ON documents (business_id, customer_id) WHERE greatest(due, unallocated) > 0;

CREATE TABLE payments (${FACT},
  customer_id uuid NOT NULL,
  amount ${MONEY} NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ${METHODS}),
  note text,
  doc_id uuid,
  unallocated ${MONEY} NOT NULL CHECK (unallocated BETWEEN 0 AND amount),
  allocations json NOT NULL
);
CREATE INDEX payments_open ON payments (business_id, customer_id) WHERE unallocated > 0;

CREATE TABLE adjustments (${FACT},
  customer_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('opening', 'write_off', 'refund')),
  amount ${MONEY} NOT NULL CHECK (amount > 0 OR kind = 'opening'),
  method text CHECK (method IN ${METHODS}),
  note text,
  due ${MONEY} NOT NULL CHECK (due >= 0),
  settled_by json NOT NULL,
  unallocated ${MONEY} NOT NULL CHECK (unallocated >= 0),
  allocations json NOT NULL
);
CREATE INDEX adjustments_open ON adjustments (business_id, customer_id) WHERE greatest(due, unallocated) > 0;

CREATE TABLE stock_movements (${history('text COLLATE "C"')},
  product_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('sale', 'return', 'receive', 'adjust')),
  qty_delta numeric NOT NULL CHECK (qty_delta <> 0),
  unit_cost ${MONEY},
  supplier_id uuid,
  doc_id uuid,
  doc_number text,
  reversal boolean NOT NULL,
  note text,
  at timestamptz NOT NULL,
  by uuid NOT NULL
);

CREATE TABLE activity (${history('uuid')},
  uid uuid NOT NULL,
  action text NOT NULL,
  target_id uuid NOT NULL,
  at timestamptz NOT NULL,
  detail text NOT NULL,
  params json NOT NULL
);

${each(
  [...STANDING_TABLES, ...HISTORY_TABLES],
  (table) => `CREATE INDEX ${table}_by_version ON ${table} (business_id, version) WHERE version > 0;`,
)}
${each(
  FACT_TABLES,
  (table) => `CREATE INDEX ${table}_by_customer ON ${table} (business_id, customer_id, date, created_at, id)
    WHERE customer_id IS NOT NULL AND date IS NOT NULL;
  CREATE INDEX ${table}_voids ON ${table} (business_id, customer_id, (voided->>'date'), (voided->>'at'), id)
    WHERE voided IS NOT NULL;`,
)}

CREATE TABLE write_receipts (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  uid uuid NOT NULL,
  device_id uuid NOT NULL,
  temp_number text,
  number text,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX write_receipts_by_version ON write_receipts (business_id, device_id, version) WHERE version > 0;

CREATE TABLE commits (
  business_id uuid NOT NULL,
  version bigint NOT NULL,
  nonce bigint NOT NULL,
  PRIMARY KEY (business_id, version)
);

CREATE TABLE invitations (
  business_id uuid NOT NULL,
  member_id uuid NOT NULL,
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text NOT NULL,
  code_hash bytea UNIQUE,
  code_expires_at timestamptz,
  mail_due_at timestamptz DEFAULT now(),
  mail_attempts integer NOT NULL DEFAULT 0,
  PRIMARY KEY (business_id, member_id),
  FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON invitations (email);
CREATE INDEX ON invitations (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- A foreign key costs a query for every row inserted. The tables that grow with each sale are written only
-- under their business's lock, so they have none, and this trigger deletes their rows with the business.
CREATE FUNCTION delete_history() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS '
BEGIN
  ${each(
    [...HISTORY_TABLES, 'write_receipts', 'commits'],
    (table) => `DELETE FROM ${table} WHERE business_id = OLD.id;`,
  )}
  RETURN NULL;
END';
CREATE TRIGGER delete_history AFTER DELETE ON businesses FOR EACH ROW EXECUTE FUNCTION delete_history();
`;
