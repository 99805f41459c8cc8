import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf, unsigned } from '@/core/decimal';
import type { Customer } from '@/core/records';
import { Avatar, Badge, type ListRowProps } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

/** How a customer looks in any list: name, phone, and the balance with a word under it. */
export function useCustomerRow(): (customer: Customer) => ListRowProps {
  const { t } = useTranslation();
  const format = useFormat();

  return useCallback(
    ({ name, phone, balance, deleted }) => {
      const row = {
        title: name,
        subtitle: phone && format.leftToRight(phone),
        leading: <Avatar name={name} />,
        badges: deleted && <Badge tone="soft" label={t('customers.deleted')} />,
      };
      if (signOf(balance) === 0) return { ...row, caption: t('common.settled') };
      const amount = format.money(unsigned(balance));
      return signOf(balance) > 0
        ? { ...row, amount, caption: t('common.owesYou'), tone: 'bad' }
        : { ...row, amount, caption: t('common.inCredit'), tone: 'good' };
    },
    [format, t],
  );
}
