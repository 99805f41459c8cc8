/**
 * What a column's header says that it holds. In `words.json` the likeliest phrase of each field comes first,
 * and one that starts with `~` also counts inside a longer header, as in `Current Quantity Main Street`.
 */
import { LANGUAGE_CODES } from '@/core/format/languages';
import { translatorFor } from '@/src/i18n/translator';

import { fold, wordSet } from './cells';
import { FIELDS, type Field, type ImportKind } from './fields';
import words from './words.json';

export interface HeaderMatch {
  field: Field;
  exact: boolean;
  /** Among columns that claim one field, the lowest wins. */
  rank: number;
}

interface Phrase {
  field: Field;
  text: string;
  loose: boolean;
  rank: number;
}

const LONGEST_HEADER = 80;
const OTHER_THING = wordSet(words.values.otherThing);
const known: Partial<Record<ImportKind, Phrase[]>> = {};

/** The headers of the app's own exports come first, so that they are read back in every language. */
function listPhrases(kind: ImportKind): Phrase[] {
  const listed = Object.entries(words[kind]).flatMap(([field, list]) =>
    list
      .split('|')
      .map((text, rank) => ({ field: field as Field, text: fold(text), loose: text.startsWith('~'), rank })),
  );
  const exported = LANGUAGE_CODES.map(translatorFor).flatMap((t) =>
    FIELDS[kind].map((field) => {
      const text = fold(t(`transfer.field.${field}`));
      const rank = listed.find((phrase) => phrase.field === field && phrase.text === text)?.rank ?? 0;
      return { field, text, loose: false, rank };
    }),
  );
  return [...exported, ...listed];
}

export function matchHeader(header: string, kind: ImportKind): HeaderMatch | null {
  if (header.length > LONGEST_HEADER) return null;
  const whole = fold(header);
  if (whole === '') return null;
  // `In stock?` holds a yes or a no, not a quantity.
  const phrases = (known[kind] ??= listPhrases(kind)).filter(
    ({ field }) => field === 'tracked' || !header.endsWith('?'),
  );

  for (const spelling of [whole, fold(header.replace(/\(.*?\)|\[.*?\]/g, ' '))]) {
    const joined = spelling.replaceAll(' ', '');
    const phrase = phrases.find(({ text }) => text.replaceAll(' ', '') === joined);
    if (phrase) return { field: phrase.field, rank: phrase.rank, exact: true };
  }

  const [longest] = phrases
    .filter(({ loose, text }) => loose && ` ${whole} `.includes(` ${text} `))
    .sort((a, b) => b.text.length - a.text.length);
  if (!longest) return null;
  const rest = whole.replace(longest.text, '').split(' ');
  return rest.some((word) => OTHER_THING.has(word))
    ? null
    : { field: longest.field, rank: longest.rank, exact: false };
}
