import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { Avatar, Badge, type ListRowProps } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import { balanceFigure } from './balance-figure';

/** How a customer looks in any list: name, phone, and the balance with a word under it. */
export function useCustomerRow(): (customer: Customer) => ListRowProps {
  const { t } = useTranslation();
  const format = useFormat();

  return useCallback(
    ({ name, phone, balance, deleted }) => ({
      title: name,
      subtitle: phone && format.leftToRight(phone),
      leading: <Avatar name={name} />,
      badges: deleted && <Badge tone="soft" label={t('customers.deleted')} />,
      ...balanceFigure(balance, t, format),
    }),
    [format, t],
  );
}
