export type Params = Record<string, string | number>;

/** Fills the `{{placeholders}}` of an English sentence for API clients. The app translates by code instead. */
export function fillIn(sentence: string, params: Params = {}): string {
  return sentence.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params[name] ?? ''));
}
