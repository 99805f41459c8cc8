import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDay, type Day, type DayRange } from '@/core/dates';
import { FailedState, LoadingState } from '@/src/components/feedback';
import { PeriodChips, periodOf, type Period } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { ProgressBar } from '@/src/components/ui';
import { PremiumGate, RoleGate } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useHistory, useToday } from '@/src/providers';

import { buildReport } from './build-report';
import { buildReportPaper } from './report-paper';
import { ReportView } from './report-view';
import { ShareButton } from './share-button';

const PRESETS = ['today', 'last7Days', 'last30Days', 'thisMonth', 'lastMonth', 'thisYear'] as const;

/** The route's `from` and `to`, if they form a valid range. */
function getInitialPeriod({ from = '', to = '' }: Partial<DayRange>, today: Day): Period {
  const isValidRange = isDay(from) && isDay(to) && from <= to;
  return isValidRange ? { preset: 'custom', range: { from, to } } : periodOf('last7Days', today);
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="own" title={t('premium.name.reports')}>
      <PremiumGate feature="reports">
        <ReportsPage />
      </PremiumGate>
    </RoleGate>
  );
}

function ReportsPage(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const books = useBooks();
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState(() => getInitialPeriod(params, today));
  const [progress, setProgress] = useState(0);

  // A preset is resolved on every render, so that it follows the date past midnight.
  const period = selectedPeriod.preset === 'custom' ? selectedPeriod : periodOf(selectedPeriod.preset, today);
  const { from, to } = period.range;
  // The last page of history may change no record, so the end of the download is a dependency of its own.
  const isRestoring = useBooksState(({ sync }) => sync.progress !== null);
  const { data, loading, error, retry } = useHistory(
    (_history, signal) => buildReport(books, { from, to }, { signal, onProgress: setProgress }),
    [from, to, isRestoring],
  );
  const report = loading || error ? undefined : data;

  return (
    <Page
      title={t('premium.name.reports')}
      subtitle={format.range(period.range)}
      pinned={<PeriodChips today={today} presets={PRESETS} value={period} onChange={setSelectedPeriod} />}
      footer={<ShareButton buildPaper={report && ((stationery) => buildReportPaper(stationery, report))} />}
    >
      {error && <FailedState error={error} onRetry={retry} />}
      {loading && (
        <>
          <ProgressBar label={t('reports.loading')} value={progress} />
          <LoadingState label={t('reports.loading')} />
        </>
      )}
      {report && <ReportView report={report} />}
    </Page>
  );
}
