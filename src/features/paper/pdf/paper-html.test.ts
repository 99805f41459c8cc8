import { expect, test } from 'vitest';

import { paperShop } from '@/test/support/paper-shop';
import { line } from '@/test/support/test-shop';

import { paperHtml } from './paper-html';

const fontsOf = async (typeface) => [{ weight: '400', uri: `data:font/ttf;base64,${typeface}` }];
const fontsIn = (page) => [...page.matchAll(/font\/ttf;base64,(\w+)/g)].map(([, typeface]) => typeface);

async function pageOf(details, lines = [line('1', '10')], logo = null) {
  const shop = await paperShop(details);
  const paper = shop.paperOf(await shop.sell(lines), { customer: { name: 'Ada', phone: details.phone } });
  return paperHtml(paper, { logo, fontsOf });
}

test('whatever a user typed stays text', async () => {
  const typed = '</style></title><i>Ada & "Sons"</i>';
  const bank = { bankName: typed, accountName: typed, accountNumber: typed };
  const page = await pageOf(
    { name: typed, address: typed, phone: typed, taxId: typed, footer: typed, bank },
    [line('1', '10', { name: typed })],
  );

  expect(page).toContain('&lt;i&gt;Ada &amp; &quot;Sons&quot;&lt;/i&gt;');
  expect(page).not.toMatch(/<i>|"Sons"/);
  expect(page.match(/<\/(style|title)>/g)).toEqual(['</title>', '</style>']);
});

test.each([
  ['classic', 'Sugar', ['sans']],
  ['classic', 'سكر', ['sans', 'arabic']],
  ['boutique', 'चीनी', ['sans', 'serif', 'devanagari']],
  ['carbon', 'Açúcar', ['mono']],
])('%s with %s embeds only %o', async (designId, name, fonts) => {
  expect(fontsIn(await pageOf({ designId }, [line('1', '10', { name })]))).toEqual(fonts);
});

test('Arabic runs right to left, with names and amounts each kept whole', async () => {
  const page = await pageOf({ language: 'ar' }, [line('2', '750', { name: 'سكر' })]);
  expect(page).toContain('<html lang="ar" dir="rtl">');
  expect(page).toContain('<bdi>سكر</bdi>');
  expect(page).toContain('\u2066₦1,500\u2069');
});

test.each([
  [[0x89, 0x50, 0x4e], 'data:image/png;base64,iVBO'],
  [[0xff, 0xd8, 0xff], 'data:image/jpeg;base64,/9j/'],
])('the logo is inside the page', async (bytes, uri) => {
  expect(await pageOf({}, undefined, new Uint8Array(bytes))).toContain(`src="${uri}"`);
});
