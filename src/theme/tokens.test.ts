import { describe, expect, test } from 'vitest';

import { COLORS, type Colors } from './tokens';

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

type Name = keyof Colors;
const GROUNDS: Name[] = [
  'page',
  'card',
  'field',
  'softTint',
  'brandTint',
  'goodTint',
  'badTint',
  'cautionTint',
];
const TEXT_ON_GROUNDS: [Name[], Name[]][] = [
  [['ink', 'soft', 'brand', 'good', 'bad', 'caution'], GROUNDS],
  [['ink', 'soft', 'brand'], ['chip']],
  [['onBrand'], ['brand']],
  [
    ['onDark', 'onDarkSoft'],
    ['figure', 'figureFoot', 'slate'],
  ],
];

describe.each(Object.entries(COLORS))('%s', (_, colors) => {
  test('text holds 4.5:1 on every ground that it may stand on', () => {
    const weak = TEXT_ON_GROUNDS.flatMap(([texts, grounds]) =>
      texts.flatMap((text) =>
        grounds
          .filter((ground) => contrast(colors[text], colors[ground]) < 4.5)
          .map((ground) => `${text} on ${ground}`),
      ),
    );
    expect(weak).toEqual([]);
  });

  test("a control's outline holds 3:1", () => {
    expect(
      Math.min(contrast(colors.outline, colors.page), contrast(colors.outline, colors.card)),
    ).toBeGreaterThanOrEqual(3);
  });
});
