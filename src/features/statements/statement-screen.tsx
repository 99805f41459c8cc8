import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ledgerRows, statementOf } from '@/core/ledger';
import { BlankState, FailedState, LoadingState } from '@/src/components/feedback';
import { PeriodChips, periodOf } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Button, ButtonRow, ProgressBar } from '@/src/components/ui';
import { formatHeadline } from '@/src/features/paper/paper';
import { PaperPreview } from '@/src/features/paper/paper-preview';
import { ShareSheet } from '@/src/features/paper/share-sheet';
import { useStationery } from '@/src/features/paper/use-stationery';
import { StatementLinkSheet } from '@/src/features/statement-link/statement-link-sheet';
import { useBooksState, useHistory, useToday } from '@/src/providers';

import { coveredRange, statementPaper } from './statement-paper';

const PRESETS = ['allTime', 'thisMonth', 'lastMonth', 'last30Days', 'thisYear'] as const;

export function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const stationery = useStationery();
  const { customer, progress } = useBooksState(({ customers, sync }) => ({
    customer: customers.get(id),
    progress: sync.progress,
  }));
  const [period, setPeriod] = useState(() => periodOf('allTime', today));
  const [isSharing, setSharing] = useState(false);
  const [isLinkOpen, setLinkOpen] = useState(false);

  // Rows read while history is arriving would give a wrong opening balance, so none are kept from then.
  const isWhole = progress === null;
  const {
    data: rows,
    error,
    retry,
  } = useHistory(async (history) => (isWhole ? ledgerRows(await history.ledger(id)) : null), [id, isWhole]);
  const paper = useMemo(() => {
    if (!rows || !customer || !isWhole) return null;
    return statementPaper(stationery, customer, statementOf(rows, coveredRange(rows, period.range, today)));
  }, [stationery, customer, rows, isWhole, period, today]);

  function body(): ReactElement {
    if (!customer) return <BlankState icon="account-question-outline" title={t('errors.customer_unknown')} />;
    if (error) return <FailedState error={error} onRetry={retry} />;
    if (isWhole) return paper ? <PaperPreview paper={paper} /> : <LoadingState />;
    return (
      <BlankState
        icon="cloud-download-outline"
        tone="caution"
        title={t('documents.statement.arriving')}
        message={t('documents.statement.arrivingHint')}
      >
        <ProgressBar label={t('documents.statement.arriving')} value={progress} />
      </BlankState>
    );
  }

  return (
    <Page
      title={t('paper.statement.title')}
      subtitle={paper ? formatHeadline(paper) : customer?.name}
      pinned={customer && <PeriodChips today={today} presets={PRESETS} value={period} onChange={setPeriod} />}
      footer={
        customer && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="link-variant"
              label={t('collect.link.title')}
              onPress={() => setLinkOpen(true)}
            />
            <Button
              icon="share-variant-outline"
              label={t('common.share')}
              disabled={!paper || error !== null}
              onPress={() => setSharing(true)}
            />
          </ButtonRow>
        )
      }
    >
      {body()}
      {paper && <ShareSheet paper={paper} visible={isSharing} onClose={() => setSharing(false)} />}
      {customer && isLinkOpen && (
        <StatementLinkSheet customer={customer} onClose={() => setLinkOpen(false)} />
      )}
    </Page>
  );
}
