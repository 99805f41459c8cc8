import { signOf, unsigned, type Decimal } from '@/core/decimal';
import type { Formatter } from '@/core/format/formatter';
import type { ListRowProps } from '@/src/components/ui';
import type { Translate } from '@/src/i18n';

export function balanceFigure(
  balance: Decimal,
  t: Translate,
  format: Formatter,
): Pick<ListRowProps, 'amount' | 'caption' | 'tone'> {
  if (signOf(balance) === 0) return { caption: t('common.settled') };
  const amount = format.money(unsigned(balance));
  return signOf(balance) < 0
    ? { amount, caption: t('common.inCredit'), tone: 'good' }
    : { amount, caption: t('common.owesYou'), tone: 'bad' };
}
