import { expect, test } from 'vitest';

import { fileNameOf } from './file-rules';

test.each([
  ['INV-0001 Ada', 'INV-0001 Ada.pdf'],
  ['../../<b>Ada & Sons</b>: 50% #1?', 'b Ada Sons b 50 1.pdf'],
  ['كشف حساب', 'كشف حساب.pdf'],
  ['प्रिया शर्मा', 'प्रिया शर्मा.pdf'],
  ['\0 / 🙂', 'Tillslate.pdf'],
])('%j is shared as %j', (title, name) => {
  expect(fileNameOf(title, 'pdf')).toBe(name);
});

test('the longest name fits a file system', () => {
  expect(Buffer.byteLength(fileNameOf('𠮷'.repeat(300), 'pdf'))).toBeLessThanOrEqual(255);
});
