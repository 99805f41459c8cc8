import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf, subtractMoney, unsigned } from '@/core/decimal';
import type { Customer } from '@/core/records';
import { FigureCard } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

const STANDINGS = { [-1]: 'credit', 0: 'settled', 1: 'owes' } as const;

export function BalanceCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { balance, creditLimit, lastPaymentAmount, lastPaymentDate } = customer;

  function roomUnder(limit: string): string {
    const room = subtractMoney(limit, balance);
    return signOf(room) < 0
      ? t('customers.list.filter.overLimit')
      : t('customers.ledger.limitLeft', { amount: format.money(room) });
  }

  return (
    <FigureCard
      label={t(`customers.standing.${STANDINGS[signOf(balance)]}`)}
      amount={format.money(unsigned(balance))}
      testID="ledger-balance"
      caption={
        lastPaymentAmount && lastPaymentDate
          ? t('customers.ledger.lastPayment', {
              amount: format.money(lastPaymentAmount),
              date: format.day(lastPaymentDate),
            })
          : undefined
      }
      foot={
        creditLimit
          ? {
              label: t('customers.creditLimit'),
              amount: format.money(creditLimit),
              caption: roomUnder(creditLimit),
            }
          : undefined
      }
    />
  );
}
