import { expect, test } from 'vitest';

import { normalisePhone, phoneKey, whatsAppDigits } from './phone';

test.each(['0803 123 4567', '+234 (803) 123-4567', '2348031234567', '002348031234567', '٠٨٠٣١٢٣٤٥٦٧'])(
  '%s is one Nigerian number',
  (text) => {
    expect(normalisePhone(text, 'NG')).toBe('+2348031234567');
    expect(phoneKey(text, 'NG')).toBe('2348031234567');
  },
);

test('a local number with no country cannot open WhatsApp, but still matches itself', () => {
  expect(whatsAppDigits('0803 123 4567', null)).toBeNull();
  expect(phoneKey('0803 123 4567', null)).toBe('08031234567');
  expect(phoneKey('none', 'NG')).toBeNull();
});
