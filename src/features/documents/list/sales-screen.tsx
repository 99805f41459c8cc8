import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { daysBetween, type Day } from '@/core/dates';
import type { DocumentEntry } from '@/core/entries';
import { BlankState, FailedState, LoadingState } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { AppText, Button, Notice } from '@/src/components/ui';
import { AdSlot } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';
import { useBooksState, useToday } from '@/src/providers';
import { space, themedStyles } from '@/src/theme';

import { DocumentRow } from '../document-row';
import { underDays } from './sales-filter';
import { EVERY_SALE, SalesFilters } from './sales-filters';
import { useSales } from './use-sales';

type Item = Day | DocumentEntry;

const keyOf = (item: Item): string => (typeof item === 'string' ? item : item.id);
const kindOf = (item: Item): string => typeof item;
const renderItem = (item: Item): ReactElement =>
  typeof item === 'string' ? <DayHeading day={item} /> : <DocumentRow underItsDay entry={item} />;

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(EVERY_SALE);
  const { data, loading, error, retry, question, loadMore } = useSales(choice, choice.period.range);
  const isArriving = useBooksState(({ sync }) => sync.progress !== null);
  const items = useMemo(() => underDays(data?.items ?? []), [data]);
  const isFiltered =
    choice.search !== '' || choice.type || choice.status || choice.period.preset !== 'allTime';

  function emptyState(): ReactElement {
    if (error) return <FailedState error={error} onRetry={retry} />;
    if (loading) return <LoadingState />;
    return isFiltered ? (
      <BlankState
        icon="magnify"
        title={t('documents.list.noMatch')}
        action={{ label: t('documents.list.showAll'), onPress: () => setChoice(EVERY_SALE) }}
      />
    ) : (
      <BlankState
        icon="receipt-text-outline"
        title={t('documents.list.empty')}
        message={t('documents.list.emptyHint')}
      />
    );
  }

  return (
    <Page
      tab
      scroll={false}
      title={t('start.tabs.sales')}
      pinned={<SalesFilters value={choice} onChange={setChoice} />}
      footer={<Button icon="plus" label={t('documents.list.newSale')} onPress={() => router.push('/sell')} />}
    >
      <ItemList
        items={error ? [] : items}
        keyOf={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        resetKey={question}
        onEndReached={loadMore}
        header={
          isArriving && (
            <Notice tone="caution" icon="cloud-download-outline" message={t('documents.list.arriving')} />
          )
        }
        empty={emptyState()}
        footer={<AdSlot />}
      />
    </Page>
  );
}

function DayHeading({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = useToday();
  const recent = [t('common.period.today'), t('common.period.yesterday')][daysBetween(day, today)];
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    <AppText role="heading" aria-level={2} variant="label" tone="soft" style={styles.day}>
      {recent ?? (isThisYear ? format.longDay(day) : format.day(day))}
    </AppText>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // It covers the line that the list draws above every row.
  day: {
    marginTop: -1,
    paddingHorizontal: space[4],
    paddingVertical: space[2],
    backgroundColor: colors.field,
  },
}));
