import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/core/dates';
import type { DocumentEntry } from '@/core/entries';
import { BlankState, FailedState, LoadingState } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { Button, Notice } from '@/src/components/ui';
import { AdSlot } from '@/src/features/premium';
import { useBooksState, useToday } from '@/src/providers';

import { DocumentRow } from '../document-row';
import { DayHeading } from './day-heading';
import { insertDayHeadings } from './sales-filter';
import { EVERY_SALE, SalesFilters } from './sales-filters';
import { useSales } from './use-sales';

type Item = Day | DocumentEntry;

const keyOf = (item: Item): string => (typeof item === 'string' ? item : item.id);
const kindOf = (item: Item): string => typeof item;

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [choice, setChoice] = useState(EVERY_SALE);
  const { data, loading, error, retry, question, loadMore } = useSales(choice, choice.period.range);
  const isArriving = useBooksState(({ sync }) => sync.progress !== null);
  const items = useMemo(() => insertDayHeadings(data?.items ?? []), [data]);
  const isFiltered =
    choice.search !== '' || choice.type || choice.status || choice.period.preset !== 'allTime';

  const renderItem = useCallback(
    (item: Item) =>
      typeof item === 'string' ? (
        <DayHeading day={item} />
      ) : (
        <DocumentRow underItsDay entry={item} today={today} />
      ),
    [today],
  );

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
