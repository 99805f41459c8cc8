import type { LedgerTranslator } from '@/core/format/ledger-wording';
import { fillIn } from '@/core/wording';

import { getMessages, type Messages } from '../messages';

interface Catalog {
  [key: string]: string | Catalog;
}

export interface PageText {
  text: Messages['statement'];
  translateLedger: LedgerTranslator;
}

function getMessage(catalog: Catalog, [segment = '', ...rest]: string[]): string {
  const value = catalog[segment] ?? '';
  return typeof value === 'string' ? value : getMessage(value, rest);
}

export function getPageText(language: string): PageText {
  const catalog = getMessages(language);
  return {
    text: catalog.statement,
    translateLedger: (key, params) => fillIn(getMessage(catalog, key.split('.')), params),
  };
}
