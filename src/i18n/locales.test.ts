import { readFileSync, readdirSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { LANGUAGE_CODES } from '@/core/format/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORIES = ['app', 'core', 'server', 'src'];

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readMessages(language: string): Map<string, string> {
  const paths = [`core/locales/${language}.json`, `src/i18n/locales/${language}.json`];
  return new Map(paths.flatMap((path) => flattenMessages(JSON.parse(readFileSync(path, 'utf8')))));
}

function readSourceCode(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.includes('node_modules'))
      .map((path) => readFileSync(`${directory}/${path}`, 'utf8')),
  ).join('\n');
}

/** Converts each template literal such as `common.method.${method}` to a pattern for the keys that it builds. */
function findKeyPatterns(sourceCode: string): RegExp[] {
  const templates = sourceCode.match(/(?<=`)[a-z]+(\.(\w+|\$\{[^}]+\}))+(?=`)/g) ?? [];
  return templates.map((template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`));
}

function getPlaceholders(text: string): string[] {
  return [...new Set(text.match(/\{\{[^}]*\}\}/g))].sort();
}

const english = readMessages('en');

test('every English key is used', () => {
  const sourceCode = readSourceCode();
  const patterns = findKeyPatterns(sourceCode);

  const unusedKeys = [...english.keys()].filter((fullKey) => {
    const key = fullKey.replace(PLURAL_SUFFIX, '');
    // Error codes and the text of the server's mail and pages are referenced by their last segment.
    const isReferencedByName = /^(activity|deletion|errors|mail|statement)\./.test(key);
    if (isReferencedByName) return !new RegExp(`\\b${key.split('.').at(-1)}\\b`).test(sourceCode);
    return !sourceCode.includes(`'${key}'`) && !patterns.some((pattern) => pattern.test(key));
  });

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGE_CODES)('language %s:', (language) => {
  test('has exactly the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = new Set(
      [...english.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      ),
    );
    const messages = readMessages(language);

    const missingKeys = [...expectedKeys].filter((key) => !messages.get(key));
    const extraKeys = [...messages.keys()].filter((key) => !expectedKeys.has(key));

    expect({ missingKeys, extraKeys }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('has the English placeholders in every message', () => {
    const mismatches = [...readMessages(language)].filter(([key, text]) => {
      // The forms for zero, one and two may spell the count as a word.
      const optional = /_(zero|one|two)$/.test(key) ? ['{{count}}', '{{number}}'] : [];
      const actual = getPlaceholders(text);
      const expected = getPlaceholders(english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '').filter(
        (placeholder) => actual.includes(placeholder) || !optional.includes(placeholder),
      );
      return actual.join() !== expected.join();
    });

    expect(mismatches).toEqual([]);
  });
});
