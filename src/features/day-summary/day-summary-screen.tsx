import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDay } from '@/core/dates';
import type { DrawerCount } from '@/core/day-summary';
import { FailedState, LoadingState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { AppText, Card, FigureCard } from '@/src/components/ui';
import { LastSyncNotice, PartialHistoryNotice } from '@/src/features/reports/completeness-notices';
import { FigureRows } from '@/src/features/reports/figure-rows';
import { ShareButton } from '@/src/features/reports/share-button';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useBusiness, useHistory, useToday } from '@/src/providers';

import { buildDaySummary, type DaySummary } from './build-day-summary';
import { KindSection, MethodSection, PersonSection } from './day-breakdown';
import {
  buildSalesFigures,
  findPersonName,
  formatFlow,
  hasPersonBreakdown,
  type StaffDirectory,
} from './day-figures';
import { buildDayPaper } from './day-paper';
import { DaySelector } from './day-selector';
import { saveDrawerCount } from './drawer-counts';
import { DrawerSection } from './drawer-section';

/** Route parameters: `date` is the initial day, and `uid` limits the summary to one person. */
export function DaySummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, uid } = useLocalSearchParams<{ date?: string; uid?: string }>();
  const books = useBooks();
  const today = useToday();
  const { ownerUid } = useBusiness();
  const members = useBooksState((state) => state.members).all();
  // Not derived from `today`: a count that is being typed at midnight still belongs to the day that ended.
  const [day, setDay] = useState(date && isDay(date) ? date : today);

  const directory = { ownerUid, members };
  const requestedUid = uid && findPersonName(directory, uid, t) ? uid : null;
  // The last page of history may change no record, so the end of the download is a dependency of its own.
  const isRestoring = useBooksState(({ sync }) => sync.progress !== null);
  const { data, error, retry } = useHistory(
    () => buildDaySummary(books, day, requestedUid),
    [day, requestedUid, isRestoring],
  );
  const summary = data?.day === day && !error ? data : undefined;
  const personName = data?.uid && findPersonName(directory, data.uid, t);

  return (
    <Page
      title={t('day.title')}
      subtitle={personName ? t('day.onePerson', { name: personName }) : format.longDay(day)}
      pinned={<DaySelector value={day} today={today} onChange={setDay} />}
      footer={
        <ShareButton buildPaper={summary && ((stationery) => buildDayPaper(stationery, summary, members))} />
      }
    >
      {error && <FailedState error={error} onRetry={retry} />}
      {!error && !summary && <LoadingState />}
      {summary && <DaySummaryView summary={summary} directory={directory} onCountSaved={retry} />}
    </Page>
  );
}

interface DaySummaryViewProps {
  summary: DaySummary;
  directory: StaffDirectory;
  onCountSaved: () => void;
}

function DaySummaryView({ summary, directory, onCountSaved }: DaySummaryViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { drafts } = useBooks();

  async function saveCount(currency: string, count: DrawerCount): Promise<void> {
    await saveDrawerCount(drafts, summary, currency, count);
    onCountSaved();
  }

  return (
    <>
      {summary.isPartial && <PartialHistoryNotice />}
      <FigureCard
        label={t('day.net')}
        amount={format.money(summary.net)}
        caption={formatFlow(summary, { t, format }) ?? t('day.noMovement')}
        testID="day-net"
      />
      <Card>
        <FigureRows figures={buildSalesFigures(summary, { t, format })} />
      </Card>
      {summary.drawers.map((drawer) => (
        <DrawerSection
          key={drawer.currency}
          drawer={drawer}
          onSave={(count) => saveCount(drawer.currency, count)}
        />
      ))}
      <LastSyncNotice />
      {summary.byKind.length > 0 ? (
        <>
          <KindSection summary={summary} />
          <MethodSection summary={summary} />
        </>
      ) : (
        <AppText tone="soft" align="center">
          {t('day.emptyHint')}
        </AppText>
      )}
      {hasPersonBreakdown(summary, directory.ownerUid) && (
        <PersonSection
          summary={summary}
          directory={directory}
          onSelect={(uid) => router.push({ pathname: '/day', params: { date: summary.day, uid } })}
        />
      )}
    </>
  );
}
