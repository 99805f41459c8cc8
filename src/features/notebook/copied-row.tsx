import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui';
import { balanceFigure } from '@/src/features/customers/balance-figure';
import { joinDetails } from '@/src/features/paper/paper';
import { MarkedRow } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';

import type { CopiedDebt } from './copied-debts';

interface CopiedRowProps {
  debt: CopiedDebt;
  onUndo: (debt: CopiedDebt) => unknown;
}

export function CopiedRow({ debt, onUndo }: CopiedRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, phone, since, amount } = debt;
  return (
    <MarkedRow
      recordId={id}
      title={name}
      subtitle={joinDetails([
        phone && format.leftToRight(phone),
        since && t('transfer.notebook.since', { date: format.day(since) }),
      ])}
      {...balanceFigure(amount, t, format)}
      action={
        <IconButton
          icon="undo-variant"
          tone="soft"
          label={t('transfer.notebook.undo', { name })}
          onPress={() => onUndo(debt)}
        />
      }
    />
  );
}
