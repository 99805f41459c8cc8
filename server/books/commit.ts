/**
 * A point in one business's history. Every changed record and every receipt takes the next version, and a
 * commit bears the last one taken. The random nonce tells it from a commit that reaches the same version
 * after the database has been restored from a dump.
 */
export interface Commit {
  version: number;
  nonce: number;
}

export const NO_COMMIT: Commit = { version: 0, nonce: 0 };

export function isSameCommit(first: Commit, second: Commit): boolean {
  return first.version === second.version && first.nonce === second.nonce;
}

/** A business's latest commit, as JSON. */
export function headSql(businessId: string): string {
  return `(SELECT json_build_object('version', version, 'nonce', nonce) FROM commits
    WHERE business_id = ${businessId} ORDER BY version DESC LIMIT 1)`;
}

export function hasCommitSql(businessId: string, version: string, nonce: string): string {
  return `EXISTS (SELECT FROM commits
    WHERE business_id = ${businessId} AND version = ${version} AND nonce = ${nonce})`;
}
