import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALL_DAYS, type Day } from '@/core/dates';
import type { Activity } from '@/core/records';
import { BlankState, FailedState, LoadingState } from '@/src/components/feedback';
import { PeriodChips, type Period } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { ChoiceChips, Notice } from '@/src/components/ui';
import { DayHeading } from '@/src/features/documents/list/day-heading';
import { insertDayHeadings } from '@/src/features/documents/list/sales-filter';
import { StaffGate } from '@/src/features/staff/staff-gate';
import { useBooksState, useToday } from '@/src/providers';

import { ActivityRow } from './activity-row';
import { getActorNames } from './actors';
import { useActivityLog } from './use-activity-log';

const ALL_TIME: Period = { preset: 'allTime', range: ALL_DAYS };
const PERIOD_PRESETS = ['allTime', 'today', 'yesterday', 'last7Days', 'thisMonth'] as const;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffGate title={t('more.activity')}>
      <ActivityList />
    </StaffGate>
  );
}

function ActivityList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const routeParams = useLocalSearchParams<{ uid?: string }>();
  const [uid, setUid] = useState(routeParams.uid ?? null);
  const [period, setPeriod] = useState(ALL_TIME);
  const members = useBooksState((state) => state.members);
  const isDownloading = useBooksState(({ sync }) => sync.progress !== null);
  const { data, loading, error, retry, filterKey, loadMore } = useActivityLog(uid, period.range);

  const items = useMemo(() => insertDayHeadings(data?.items ?? []), [data]);
  const actorNames = useMemo(() => getActorNames(members.all()), [members]);
  const actorOptions = [...actorNames].map(([value, label]) => ({ value, label }));

  const renderItem = useCallback(
    (item: Day | Activity) =>
      typeof item === 'string' ? (
        <DayHeading day={item} />
      ) : (
        <ActivityRow activity={item} actorName={actorNames.get(item.uid)} />
      ),
    [actorNames],
  );

  function clearFilters(): void {
    setUid(null);
    setPeriod(ALL_TIME);
  }

  function renderEmptyState(): ReactElement {
    if (error) return <FailedState error={error} onRetry={retry} />;
    if (loading) return <LoadingState />;
    if (uid === null && period.preset === 'allTime') {
      return <BlankState icon="history" title={t('staff.log.empty')} message={t('staff.log.emptyHint')} />;
    }
    return (
      <BlankState
        icon="magnify"
        title={t('staff.log.noMatch')}
        action={{ label: t('staff.log.showAll'), onPress: clearFilters }}
      />
    );
  }

  const filters = (
    <>
      <ChoiceChips
        scroll
        label={t('staff.log.person')}
        options={[{ value: null, label: t('staff.log.everyone') }, ...actorOptions]}
        value={uid}
        onChange={setUid}
      />
      <PeriodChips today={today} presets={PERIOD_PRESETS} value={period} onChange={setPeriod} />
    </>
  );

  return (
    <Page title={t('more.activity')} scroll={false} pinned={actorNames.size > 0 && filters}>
      <ItemList
        items={error ? [] : items}
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        resetKey={filterKey}
        onEndReached={loadMore}
        header={
          isDownloading && (
            <Notice tone="caution" icon="cloud-download-outline" message={t('staff.log.downloading')} />
          )
        }
        empty={renderEmptyState()}
      />
    </Page>
  );
}
