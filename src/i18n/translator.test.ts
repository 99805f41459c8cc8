import { expect, test } from 'vitest';

import { problem, type ErrorCode } from '@/core/errors';

Reflect.deleteProperty(Intl, 'PluralRules');
const { changeLanguage, currentLanguage, i18n, problemText, translatorFor } = await import('.');

test('a problem is worded with its limit, and without the path of its field', () => {
  expect(problemText(problem('too_long', { limit: 200 }, 'name'))).toBe('Use at most 200 characters.');
  expect(problemText({ code: 'from_the_future' as ErrorCode, message: 'Ask later.' })).toBe('Ask later.');
});

test("Arabic plurals are right without the engine's own rules", () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  i18n.addResources('ar', 'translation', Object.fromEntries(forms.map((form) => [`form_${form}`, form])));
  const t = translatorFor('ar-EG');
  expect([0, 1, 2, 3, 11, 100].map((count) => t('form', { count, defaultValue: '' }))).toEqual(forms);
});

test("a fixed translator keeps its language when the screen's changes", async () => {
  const english = translatorFor('en');
  await changeLanguage('fr-SN');
  expect([currentLanguage(), english('common.save')]).toEqual(['fr', 'Save']);
});

test('an interpolated value in the opposite direction is isolated', () => {
  expect(translatorFor('en')('collect.remind', { name: 'أحمد' })).toBe('Remind \u200e\u2068أحمد\u2069');
  expect(translatorFor('ar')('collect.remind', { name: 'Ada' })).toContain('\u200f\u2068Ada\u2069');
});
