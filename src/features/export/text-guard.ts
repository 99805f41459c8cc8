/** Text that a spreadsheet would run as a formula, or turn into a number or a date. */
const AT_RISK = /^'*(?:[=+\-@\t\r]|[\d(.][\d\s.,:/()eE+%-]*$)/;

/** A leading apostrophe keeps a cell as text. */
export function guardText(text: string): string {
  return AT_RISK.test(text) ? `'${text}` : text;
}

/** Undoes `guardText` exactly. */
export function unguardText(text: string): string {
  return text.startsWith("'") && AT_RISK.test(text) ? text.slice(1) : text;
}
