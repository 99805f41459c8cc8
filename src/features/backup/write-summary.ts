import { saleAsRungUp } from '@/core/apply/sales';
import { money, sumCents } from '@/core/decimal';
import type { Formatter } from '@/core/format/formatter';
import { lineTotal } from '@/core/pricing';
import type { Write, WriteType } from '@/core/writes';
import type { IconName } from '@/src/components/ui';
import type { Tables } from '@/src/data/state';
import type { TextKey, Translate } from '@/src/i18n';

export interface Wording extends Pick<Tables, 'customers' | 'products' | 'suppliers'> {
  t: Translate;
  format: Formatter;
  shopCurrency: string;
}

export interface WriteSummary {
  icon: IconName;
  /** What kind of change it is, in shop words. */
  kind: string;
  /** Who or what it is about. */
  subject?: string;
  amount?: string;
}

const KINDS: Record<WriteType, [IconName, TextKey]> = {
  'business.save': ['storefront-outline', 'settings.title'],
  'customer.save': ['account-outline', 'common.customer'],
  'customer.remind': ['bell-ring-outline', 'backup.kind.reminded'],
  'product.save': ['tag-outline', 'backup.kind.product'],
  'category.save': ['shape-outline', 'backup.kind.category'],
  'supplier.save': ['truck-outline', 'backup.kind.supplier'],
  'reminder.save': ['bell-outline', 'backup.kind.reminder'],
  'member.save': ['account-group-outline', 'backup.kind.member'],
  'sale.create': ['receipt-text-outline', 'backup.kind.sale'],
  'return.create': ['keyboard-return', 'backup.kind.return'],
  'payment.create': ['hand-coin-outline', 'ledger.kind.payment'],
  'adjustment.create': ['notebook-edit-outline', 'common.balance'],
  'document.void': ['cancel', 'backup.kind.documentVoid'],
  'payment.void': ['cancel', 'backup.kind.paymentVoid'],
  'adjustment.void': ['cancel', 'backup.kind.adjustmentVoid'],
  'stock.receive': ['package-down', 'backup.kind.stockReceived'],
  'stock.adjust': ['package-variant', 'backup.kind.stockCounted'],
};

function particulars(write: Write, wording: Wording): Partial<WriteSummary> {
  const { t, format, customers, products, suppliers, shopCurrency } = wording;
  const { type, data } = write;
  const customer = 'customerId' in data ? customers.get(data.customerId ?? '')?.name : undefined;

  switch (type) {
    case 'customer.save':
    case 'product.save':
    case 'category.save':
    case 'supplier.save':
      return { subject: data.name };
    case 'member.save':
      return { subject: data.name || data.email };
    case 'customer.remind':
      return { subject: customers.get(data.id)?.name };
    case 'sale.create': {
      const { total } = saleAsRungUp(data, shopCurrency, { at: write.at, uid: '' });
      return {
        subject: data.customerId ? customer : t('common.walkIn'),
        amount: format.money(total, data.currency),
      };
    }
    case 'return.create':
      return { subject: format.leftToRight(data.tempNumber) };
    case 'payment.create':
      return { subject: customer, amount: format.money(data.amount) };
    case 'adjustment.create':
      return { kind: t(`ledger.kind.${data.kind}`), subject: customer, amount: format.money(data.amount) };
    case 'stock.receive': {
      const cost = sumCents(data.lines, ({ qty, unitCost }) =>
        lineTotal({ qty, unitPrice: unitCost, discountPct: '0' }),
      );
      return { subject: suppliers.get(data.supplierId ?? '')?.name, amount: format.money(money(cost)) };
    }
    case 'stock.adjust':
      return { subject: products.get(data.productId)?.name, amount: format.signedQuantity(data.qtyDelta) };
    default:
      return { subject: customer };
  }
}

export function summaryOf(write: Write, wording: Wording): WriteSummary {
  const { t } = wording;
  const [icon, key] = KINDS[write.type];
  const isDeletion = 'deleted' in write.data && write.data.deleted;
  const kind = isDeletion ? t('backup.kind.deletion', { what: t(key) }) : t(key);
  return { icon, kind, ...particulars(write, wording) };
}
