import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY } from '@/core/decimal';
import { ItemList } from '@/src/components/layout';
import { Card, ChoiceChips, ValueRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import type { PlannedRow } from '../plan/plan-import';
import { GROUPS, type Group, type Summary } from '../plan/summary';
import { PlannedRowView } from './planned-row';

interface PlanListProps {
  /** Null while the rows would only be a guess. */
  summary: Summary | null;
  children: ReactNode;
}

const keyOf = ({ number }: PlannedRow): string => String(number);
const renderRow = (row: PlannedRow): ReactElement => <PlannedRowView row={row} />;

export function PlanList({ summary, children }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<Group>('add');
  const options = GROUPS.flatMap((value) => {
    const count = summary?.groups[value].length;
    const label = t(`transfer.review.group.${value}`);
    return count
      ? { value, label: t('transfer.review.counted', { label, number: format.count(count) }) }
      : [];
  });
  const group = (options.find(({ value }) => value === chosen) ?? options[0])?.value ?? chosen;
  const totals = (['debts', 'credits'] as const).flatMap((side) =>
    summary && summary[side] !== NO_MONEY ? (
      <ValueRow
        key={side}
        label={t(`transfer.review.${side}`)}
        amount={format.money(summary[side])}
        strong={side === 'debts'}
      />
    ) : (
      []
    ),
  );

  return (
    <ItemList
      items={summary?.groups[group] ?? []}
      keyOf={keyOf}
      renderItem={renderRow}
      header={
        <>
          {children}
          {totals.length > 0 && <Card>{totals}</Card>}
          {options.length > 0 && (
            <ChoiceChips
              label={t('transfer.review.show')}
              options={options}
              value={group}
              onChange={setChosen}
            />
          )}
        </>
      }
    />
  );
}
