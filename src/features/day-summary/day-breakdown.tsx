import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, RowGroup, SectionHeading } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { BreakdownRow } from '@/src/features/reports/breakdown-row';
import { useFormat } from '@/src/i18n';

import type { DaySummary } from './build-day-summary';
import {
  buildMethodRows,
  buildPersonRows,
  findPersonName,
  formatTwoWayFlow,
  type FlowRow,
  type StaffDirectory,
} from './day-figures';

interface SectionProps {
  summary: DaySummary;
}

interface PersonSectionProps extends SectionProps {
  directory: StaffDirectory;
  onSelect: (uid: string) => void;
}

interface FlowListRowProps {
  row: FlowRow;
  onPress?: () => void;
}

function FlowListRow({ row: { name, flow, note }, onPress }: FlowListRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <BreakdownRow
      name={name}
      amount={format.money(flow.net)}
      details={joinDetails([formatTwoWayFlow(flow, { t, format }), note])}
      onPress={onPress}
    />
  );
}

export function KindSection({ summary: { byKind } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const rows = byKind.map((flow) => ({
    key: flow.kind,
    name: t(`day.kind.${flow.kind}`),
    flow,
    note: t(`day.count.${flow.kind}`, { count: flow.factCount }),
  }));
  return (
    <>
      <SectionHeading title={t('day.byKind')} />
      <RowGroup>
        {rows.map((row) => (
          <FlowListRow key={row.key} row={row} />
        ))}
      </RowGroup>
      {byKind.some(({ kind }) => kind === 'void') && (
        <AppText variant="small" tone="soft">
          {t('day.voidHint')}
        </AppText>
      )}
    </>
  );
}

export function MethodSection({ summary }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionHeading title={t('day.byMethod')} />
      <RowGroup>
        {buildMethodRows(summary.byMethod, { t, format }).map((row) => (
          <FlowListRow key={row.key} row={row} />
        ))}
      </RowGroup>
    </>
  );
}

export function PersonSection({ summary, directory, onSelect }: PersonSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionHeading title={t('day.byPerson')} />
      <RowGroup>
        {buildPersonRows(summary.byPerson, directory, { t, format }).map((row) => (
          <FlowListRow
            key={row.key}
            row={row}
            // A summary that could not say whose it is would pass for the whole shop's.
            onPress={findPersonName(directory, row.key, t) ? () => onSelect(row.key) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
