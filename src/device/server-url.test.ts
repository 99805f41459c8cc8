import { expect, test } from 'vitest';

import { checkedServerUrl } from './server-url';

test('a release build takes https only, and a development build also http', () => {
  expect(checkedServerUrl(' https://shop.example/api/ ', 'release')).toBe('https://shop.example/api');
  expect(checkedServerUrl('http://localhost:4000', 'development')).toBe('http://localhost:4000');
  expect(() => checkedServerUrl('http://shop.example', 'release')).toThrow('https://');
});

test.each([undefined, '', 'shop.example', 'https://', 'https://shop.example?x=1'])(
  '%s names the setting',
  (url) => {
    expect(() => checkedServerUrl(url, 'development')).toThrow('Set EXPO_PUBLIC_SERVER_URL');
  },
);
