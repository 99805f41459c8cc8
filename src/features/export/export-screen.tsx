import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { PeriodChips, periodOf, type PeriodPreset } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import {
  Icon,
  IconDisc,
  ListRow,
  Notice,
  ProgressBar,
  RowGroup,
  SectionHeading,
  type IconName,
  type ListRowProps,
} from '@/src/components/ui';
import { rowCount, type Paper } from '@/src/features/paper/paper';
import { ShareSheet } from '@/src/features/paper/share-sheet';
import { useStationery } from '@/src/features/paper/use-stationery';
import { RoleGate } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useToday } from '@/src/providers';
import { useServices } from '@/src/services';

import { debtorList } from './debtor-list';
import { HISTORY_KINDS, LIST_KINDS, exportFile, type ExportKind } from './export-files';

const ICONS: Record<ExportKind, IconName> = {
  customers: 'account-multiple-outline',
  products: 'package-variant-closed',
  documents: 'receipt-text-outline',
  payments: 'cash-plus',
  adjustments: 'scale-balance',
};
const PRESETS: PeriodPreset[] = ['allTime', 'thisMonth', 'lastMonth', 'thisYear'];

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="own" title={t('transfer.export.title')}>
      <ExportPage />
    </RoleGate>
  );
}

function ExportPage(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const books = useBooks();
  const today = useToday();
  const stationery = useStationery();
  const { sharing } = useServices();
  const arrived = useBooksState(({ sync }) => sync.progress);
  const [period, setPeriod] = useState(() => periodOf('allTime', today));
  const [preparing, setPreparing] = useState<ExportKind | null>(null);
  const [paper, setPaper] = useState<Paper | null>(null);

  async function share(kind: ExportKind): Promise<void> {
    setPreparing(kind);
    try {
      const text = await exportFile(books, kind, { t, mark: format.decimalMark, range: period.range });
      const title = t('transfer.export.fileName', {
        what: t(`transfer.kind.${kind}`),
        date: today,
        shop: stationery.business.name,
      });
      if (text) await sharing.shareCsv(title, text);
      else toast.show(t('transfer.export.nothing'));
    } catch (error) {
      toast.fail(error);
    }
    setPreparing(null);
  }

  function listDebtors(): void {
    const list = debtorList(stationery, books.store.getState().customers.all(), today);
    if (rowCount(list) > 0) setPaper(list);
    else toast.show(t('transfer.debtors.nobody'));
  }

  const fileRow = (kind: ExportKind, isWaiting = false): ReactElement => (
    <ShareRow
      key={kind}
      icon={ICONS[kind]}
      title={t(`transfer.kind.${kind}`)}
      subtitle={preparing === kind ? t('transfer.export.preparing') : t(`transfer.export.about.${kind}`)}
      disabled={isWaiting || preparing !== null}
      onPress={() => void share(kind)}
    />
  );

  return (
    <Page title={t('transfer.export.title')}>
      <SectionHeading title={t('transfer.export.lists')} />
      <RowGroup>
        <ShareRow
          icon="printer-outline"
          title={t('transfer.debtors.title')}
          subtitle={t('transfer.export.debtorsAbout')}
          onPress={listDebtors}
        />
        {LIST_KINDS.map((kind) => fileRow(kind))}
      </RowGroup>
      <SectionHeading title={t('transfer.export.history')} />
      {arrived === null ? (
        <PeriodChips today={today} presets={PRESETS} value={period} onChange={setPeriod} />
      ) : (
        <>
          <Notice tone="caution" message={t('errors.history_arriving')} />
          <ProgressBar label={t('transfer.export.history')} value={arrived} />
        </>
      )}
      <RowGroup>{HISTORY_KINDS.map((kind) => fileRow(kind, arrived !== null))}</RowGroup>
      {paper && <ShareSheet paper={paper} onClose={() => setPaper(null)} />}
    </Page>
  );
}

function ShareRow({ icon, ...row }: ListRowProps & { icon: IconName }): ReactElement {
  return (
    <ListRow
      {...row}
      leading={<IconDisc name={icon} size={36} />}
      trailing={<Icon name="export-variant" size={20} tone="soft" />}
    />
  );
}
