import { saleAsRungUp } from '@/core/apply/sales';
import { shiftDay, type Day } from '@/core/dates';
import type { Product } from '@/core/records';
import type { Paper } from '@/src/features/paper/paper';
import type { Stationery } from '@/src/features/paper/stationery';

import { documentPaper } from '../document-paper';

const QUANTITIES = ['2', '1', '3'];

/** An unpaid invoice with the shop's own details and first products. It is never saved. */
export function samplePaper(stationery: Stationery, products: readonly Product[], today: Day): Paper {
  const { business, t } = stationery;
  const { currency, defaultTaxRate: taxRate, taxIncluded, roundTo } = business;
  const lines = QUANTITIES.map((qty, index) => {
    const { name = t('documents.designs.sampleItem'), price = '100.00' } = products[index] ?? {};
    return { name, qty, unitPrice: price, discountPct: '0' };
  });
  const sale = saleAsRungUp(
    {
      id: 'sample',
      tempNumber: 'INV-0001',
      type: 'invoice',
      date: today,
      dueDate: shiftDay(today, business.paymentTermDays),
      ...{ currency, taxRate, taxIncluded, roundTo, lines },
      fxRate: '1',
      tenders: [],
    },
    currency,
    { at: business.createdAt, uid: business.ownerUid },
  );
  return documentPaper(stationery, {
    ...sale,
    due: sale.total,
    customerName: t('documents.designs.sampleCustomer'),
  });
}
