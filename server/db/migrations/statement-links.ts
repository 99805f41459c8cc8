/** Resolves a link's token to its customer. Phones receive the whole URL in `customers.statement_url`. */
export const statementLinks = `
CREATE TABLE statement_links (
  business_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  PRIMARY KEY (business_id, customer_id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers ON DELETE CASCADE
);
`;
