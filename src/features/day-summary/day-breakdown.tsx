import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementKind } from '@/core/money-movements';
import { METHOD_ICONS } from '@/src/components/forms';
import {
  AppText,
  Avatar,
  Icon,
  IconDisc,
  ListRow,
  RowGroup,
  SectionHeading,
  type IconName,
  type ListRowProps,
} from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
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

interface FlowListRowProps extends Pick<ListRowProps, 'leading' | 'onPress'> {
  row: FlowRow;
}

const ICON_SIZE = 36;
const KIND_ICONS: Record<MovementKind, IconName> = {
  sale: 'cart-outline',
  repayment: 'hand-coin-outline',
  refund: 'cash-refund',
  void: 'cancel',
};

function FlowListRow({ row: { name, flow, note }, leading, onPress }: FlowListRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      leading={leading}
      title={name}
      subtitle={joinDetails([formatTwoWayFlow(flow, { t, format }), note])}
      amount={format.money(flow.net)}
      trailing={onPress && <Icon name="chevron-right" size={20} tone="soft" />}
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
      <RowGroup testID="by-kind">
        {rows.map((row) => (
          <FlowListRow
            key={row.key}
            row={row}
            leading={<IconDisc name={KIND_ICONS[row.key]} size={ICON_SIZE} />}
          />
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
      <RowGroup testID="by-method">
        {buildMethodRows(summary.byMethod, { t, format }).map((row) => (
          <FlowListRow
            key={row.key}
            row={row}
            leading={<IconDisc name={METHOD_ICONS[row.key]} size={ICON_SIZE} />}
          />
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
      <RowGroup testID="by-person">
        {buildPersonRows(summary.byPerson, directory, { t, format }).map((row) => (
          <FlowListRow
            key={row.key}
            row={row}
            leading={<Avatar name={row.name} size={ICON_SIZE} />}
            // A summary that could not say whose it is would pass for the whole shop's.
            onPress={findPersonName(directory, row.key, t) ? () => onSelect(row.key) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
