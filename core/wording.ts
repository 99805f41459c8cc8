import { embedValue, hasRtlLetter } from './format/bidi';

export type Params = Record<string, string | number>;

/** Replaces each `{{placeholder}}` of `sentence` with its value in `params`, or with nothing. */
export function fillIn(sentence: string, params: Params = {}): string {
  const direction = hasRtlLetter(sentence) ? 'rtl' : 'ltr';
  return sentence.replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
    embedValue(String(params[name] ?? ''), direction),
  );
}
