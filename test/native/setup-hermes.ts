/** Takes away what Node has and Hermes lacks, so that code which relies on it fails here too. */
const MISSING: [owner: object, names: string[]][] = [
  [
    Intl,
    [
      'PluralRules',
      'DisplayNames',
      'RelativeTimeFormat',
      'ListFormat',
      'Locale',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
