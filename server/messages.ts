import type { Request } from 'express';

import { LANGUAGE_CODES, matchLanguage } from '@/core/format/languages';
import * as messages from '@/core/locales';

export type Messages = typeof messages.en;

/** Falls back to English for a missing or unsupported `language`. */
export function getMessages(language: string | null | undefined): Messages {
  return messages[matchLanguage(language)];
}

export function getRequestLanguage(request: Request): string {
  return request.acceptsLanguages(LANGUAGE_CODES) || 'en';
}
