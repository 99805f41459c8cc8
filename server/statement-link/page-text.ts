import type { LedgerTranslator } from '@/core/format/ledger-wording';
import ledger from '@/core/locales/en/ledger.json';
import statement from '@/core/locales/en/statement.json';
import { fillIn } from '@/core/wording';

interface Catalog {
  [key: string]: string | Catalog;
}

export interface PageText {
  text: typeof statement;
  translateLedger: LedgerTranslator;
}

const ENGLISH = { ledger, statement };
const CATALOGS: Record<string, typeof ENGLISH> = { en: ENGLISH };

export const PAGE_LANGUAGES = Object.keys(CATALOGS);

function getMessage(catalog: Catalog, [segment = '', ...rest]: string[]): string {
  const value = catalog[segment] ?? '';
  return typeof value === 'string' ? value : getMessage(value, rest);
}

/** Falls back to English for a `language` with no catalog. */
export function getPageText(language: string): PageText {
  const catalog = CATALOGS[language] ?? ENGLISH;
  return {
    text: catalog.statement,
    translateLedger: (key, params) => fillIn(getMessage(catalog, key.split('.')), params),
  };
}
