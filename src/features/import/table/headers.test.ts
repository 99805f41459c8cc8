import { describe, expect, test } from 'vitest';

import { LANGUAGE_CODES } from '@/core/format/languages';
import { translatorFor } from '@/src/i18n/translator';

import { FIELDS } from './fields';
import { matchHeader } from './headers';

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  test.each(['customers', 'products'] as const)('each header of %s matches its own field', (kind) => {
    const t = translatorFor(language);
    const matchedFields = FIELDS[kind].map((field) => matchHeader(t(`transfer.field.${field}`), kind)?.field);
    expect(matchedFields).toEqual(FIELDS[kind]);
  });
});
