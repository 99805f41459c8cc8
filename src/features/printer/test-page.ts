import type { Paper } from '@/src/features/paper/paper';
import { paperOn, type Stationery } from '@/src/features/paper/stationery';

import type { PrinterSettings } from './printer-settings';

const SAMPLE_AMOUNT = '1234.50';
/** Exercises raster printing even in a shop whose slips are otherwise ASCII. */
const SAMPLE_CHARACTERS = '₦ ₹ € é ñ';

export function buildTestPage(stationery: Stationery, { device, paperWidth }: PrinterSettings): Paper {
  const { t, format } = stationery;
  return paperOn(stationery, {
    title: t('printer.testPage.title'),
    facts: [
      { label: t('premium.name.printer'), value: device?.name ?? '' },
      { label: t('printer.width.label'), value: t('printer.width.value', { width: paperWidth }) },
      { label: t('common.amount'), value: format.money(SAMPLE_AMOUNT) },
      { label: t('printer.testPage.symbols'), value: SAMPLE_CHARACTERS },
    ],
    footer: [t('printer.testPage.widthCheck')],
  });
}
