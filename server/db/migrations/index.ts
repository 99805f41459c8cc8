import { accounts } from './accounts';
import { books } from './books';
import { identities } from './identities';
import { pictures } from './pictures';
import { statementLinks } from './statement-links';

/** In the order that they run. A released migration is never edited: a change is a new one at the end. */
export const MIGRATIONS: readonly { name: string; sql: string }[] = [
  { name: 'accounts', sql: accounts },
  { name: 'books', sql: books },
  { name: 'pictures', sql: pictures },
  { name: 'identities', sql: identities },
  { name: 'statement-links', sql: statementLinks },
];
