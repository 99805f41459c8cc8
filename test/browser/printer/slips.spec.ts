import { readFileSync } from 'node:fs';

import { getDocumentProxy } from 'unpdf';

import { getRasterBlocks, getTextLines } from '@/test/support/print-jobs';

import { expect, test } from '../support';
import { LETTERHEAD, paperOn, routeOf, share } from '../support/papers';
import { checkDrawnSlip, enableDevPanel, selectPrinter, waitForPrintJob } from './steps';
import { countColumnRuns, getBlackDots, recognizeText } from './template-matching';

const SUGAR = { name: 'سكر', qty: '2', unitPrice: '750' };
const UNJOINED_SUGAR = 'س\u200cك\u200cر';
const REVERSED_SUGAR = 'ركس';
/** Final reh, medial kaf and initial seen: the joined forms, from left to right. */
const JOINED_SUGAR_GLYPHS = '\ufeae\ufedc\ufeb3';

/** The first page's text with Arabic presentation forms preserved. */
async function extractGlyphText(pdfBytes: Buffer): Promise<string> {
  const document = await getDocumentProxy(new Uint8Array(pdfBytes));
  const { items } = await (await document.getPage(1)).getTextContent({ disableNormalization: true });
  return items.map((item) => ('str' in item ? item.str : '')).join('');
}

for (const paperWidth of [58, 80] as const) {
  test(`2 × سكر at ₦750 shows joined letters and ₦1,500 on screen, in the PDF and on a ${paperWidth} mm slip`, async ({
    openShop,
    openPhone,
  }) => {
    const shop = await openShop({ ...LETTERHEAD, premium: true });
    const { id: customerId } = await shop.addCustomer('Ada Obi');
    const sale = await shop.addSale({ customerId, lines: [SUGAR], paid: '0' });
    const phone = await openPhone(shop.owner, { route: routeOf(sale) });
    await enableDevPanel(phone);
    await expect(paperOn(phone)).toContainText(/سكر.*2 × ₦750.*₦1,500/);

    const pdf = await phone.pdf(() => share(phone, 'PDF'));
    expect(await extractGlyphText(pdf.bytes)).toContain(JOINED_SUGAR_GLYPHS);
    expect(pdf.text).toContain('₦1,500');

    await phone.tap('Print');
    await selectPrinter(phone, paperWidth);
    const job = await waitForPrintJob(phone);
    const [nameDots, priceDots] = getRasterBlocks(job).map(getBlackDots);
    const amountDots = priceDots.filter(({ x }) => x > job.widthDots / 2);
    const names = ['???', UNJOINED_SUGAR, REVERSED_SUGAR, 'سكر'];
    const amounts = ['?1,500', 'N1,500', '₦1,600', '₦750', '₦1,500'];

    expect(countColumnRuns(nameDots)).toBe(1);
    expect(await recognizeText(phone.page, nameDots, 'NotoSansArabic_400Regular', names)).toBe('سكر');
    expect(await recognizeText(phone.page, amountDots, 'Inter_400Regular', amounts)).toBe('₦1,500');
    expect(getTextLines(job).join('')).not.toContain('?');
    await checkDrawnSlip(phone, `slip-sugar-${paperWidth}`);
  });
}

test('a voided rupee invoice prints its logo, every line and VOID', async ({ openShop, openPhone }) => {
  const shop = await openShop({ name: 'शर्मा किराना स्टोर', currency: 'INR', country: 'IN', premium: true });
  const logoUrl = await shop.books.pictures.add(readFileSync('assets/icon.png'));
  await shop.add('business.save', { ...shop.books.store.getState().business!, logoUrl });
  const lines = [
    { name: 'बासमती चावल, पुराना, लंबे दाने वाला, पच्चीस किलो की बोरी', unitPrice: '123456789012.34' },
    ...Array(8).fill({ name: 'चीनी', unitPrice: '45' }),
  ];
  const sale = await shop.addSale({ lines });
  await shop.add('document.void', { id: sale.id });
  const phone = await openPhone(shop.owner, { route: routeOf(sale), dark: true });
  await enableDevPanel(phone);
  await expect(paperOn(phone).locator('img')).toBeAttached();

  await phone.tap('Print');
  await selectPrinter(phone);
  const job = await waitForPrintJob(phone);
  const [logo, ...rasterLines] = getRasterBlocks(job);
  const shopNameAndTotalsCount = 3;

  expect(getBlackDots(logo).length).toBeGreaterThan(1_000);
  expect(rasterLines.filter((block) => getBlackDots(block).length > 100)).toHaveLength(
    lines.length * 2 + shopNameAndTotalsCount,
  );
  expect(getTextLines(job)).toContain('* VOID *');
  await checkDrawnSlip(phone, 'slip-void');
});

test('an Arabic shop prints item names at the right edge', async ({ openShop, openPhone }) => {
  const shop = await openShop({
    name: 'بقالة النور',
    language: 'ar',
    currency: 'EGP',
    country: 'EG',
    premium: true,
  });
  const phone = await openPhone(shop.owner, { route: routeOf(await shop.addSale({ lines: [SUGAR] })) });
  await enableDevPanel(phone);

  await phone.tap('Print');
  await selectPrinter(phone, 80);
  // The shop name, the title, the date and the reference come first.
  const itemName = getRasterBlocks(await waitForPrintJob(phone))[4];

  expect(getBlackDots(itemName)[0].x).toBeGreaterThan(500);
  await checkDrawnSlip(phone, 'slip-arabic');
});
