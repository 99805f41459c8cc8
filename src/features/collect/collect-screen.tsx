import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { sumBands, type AgeBand } from '@/core/ageing';
import { money } from '@/core/decimal';
import { BlankState, FailedState, LoadingState, NoMatches } from '@/src/components/feedback';
import { SearchBox } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { FigureCard, IconButton, Notice } from '@/src/components/ui';
import { customerSearchText } from '@/src/features/customers/customer-search';
import { AdSlot } from '@/src/features/premium';
import { SendReminderSheet } from '@/src/features/reminders/send-reminder-sheet';
import { TemplateSheet } from '@/src/features/reminders/template-sheet';
import { useSearch } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useBusiness, useHistory, useMay, useToday } from '@/src/providers';

import { AgeBandsCard } from './age-bands-card';
import { DebtorRow } from './debtor-row';
import { loadDebtors, type Debtor } from './debtors';
import { NextDebtorBar } from './next-debtor-bar';

const NO_DEBTORS: readonly Debtor[] = [];
const MIN_DEBTORS_FOR_SEARCH = 10;
/** On a shorter window the total's card would push the list off screen. The "All" band repeats the total. */
const MIN_HEIGHT_FOR_TOTAL_CARD = 720;

function getSearchText({ customer }: Debtor): string {
  return customerSearchText(customer);
}

export function CollectScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useBooks();
  const { timeZone } = useBusiness();
  const today = useToday();
  const hasTotalCard = useWindowDimensions().height >= MIN_HEIGHT_FOR_TOTAL_CARD;
  const isOwner = useMay('own');
  const isDownloading = useBooksState(({ sync }) => sync.progress !== null);
  const [selectedBand, setSelectedBand] = useState<AgeBand | null>(null);
  const [query, setQuery] = useState('');
  const [recipientId, setRecipientId] = useState<string | null>(null);
  const [isEditingTemplate, setEditingTemplate] = useState(false);

  const { data, error, retry } = useHistory(
    (history) => loadDebtors(history, store.getState().customers.all(), today),
    [today],
  );
  const debtors = data && !error ? data : NO_DEBTORS;
  const centsByBand = useMemo(() => sumBands(debtors), [debtors]);
  const totalCents = Object.values(centsByBand).reduce((sum, bandCents) => sum + bandCents);

  // A search covers every band, and a band that has been paid off no longer filters.
  const band = query === '' && selectedBand && centsByBand[selectedBand] > 0n ? selectedBand : null;
  const debtorsInBand = useMemo(
    () => (band ? debtors.filter((debtor) => debtor.centsByBand[band] > 0n) : debtors),
    [debtors, band],
  );
  const { matches } = useSearch(debtorsInBand, query, getSearchText);
  const recipient = recipientId ? debtors.find(({ customer }) => customer.id === recipientId) : undefined;
  if (recipientId && !recipient) setRecipientId(null);

  const renderItem = useCallback(
    (debtor: Debtor) => (
      <DebtorRow debtor={debtor} band={band} today={today} timeZone={timeZone} onRemind={setRecipientId} />
    ),
    [band, today, timeZone],
  );

  function renderBody(): ReactElement {
    if (error) return <FailedState error={error} onRetry={retry} />;
    if (!data) return <LoadingState />;
    if (debtors.length === 0) {
      return (
        <BlankState
          icon="check-circle-outline"
          tone="good"
          title={t('collect.emptyTitle')}
          message={t('collect.emptyMessage')}
        />
      );
    }
    const summary = (
      <>
        {hasTotalCard && (
          <FigureCard
            label={t('customers.list.owed')}
            amount={format.money(money(totalCents))}
            caption={t('customers.list.debtors', { count: debtors.length })}
          />
        )}
        {isDownloading && (
          <Notice tone="caution" icon="cloud-download-outline" message={t('collect.arriving')} />
        )}
        <AgeBandsCard
          centsByBand={centsByBand}
          totalCents={totalCents}
          value={band}
          onChange={setSelectedBand}
        />
      </>
    );
    return (
      <ItemList
        items={matches}
        keyOf={({ customer }) => customer.id}
        renderItem={renderItem}
        resetKey={query}
        header={query === '' && summary}
        footer={<AdSlot />}
        empty={<NoMatches />}
      />
    );
  }

  return (
    <Page
      title={t('collect.title')}
      scroll={false}
      actions={
        isOwner && (
          <IconButton
            variant="tinted"
            icon="comment-edit-outline"
            label={t('reminders.template.edit')}
            onPress={() => setEditingTemplate(true)}
          />
        )
      }
      pinned={
        (debtors.length >= MIN_DEBTORS_FOR_SEARCH || query !== '') && (
          <SearchBox label={t('customers.search')} value={query} onChange={setQuery} />
        )
      }
      footer={matches.length > 0 && <NextDebtorBar debtors={matches} />}
    >
      {renderBody()}
      {recipient && <SendReminderSheet customer={recipient.customer} onClose={() => setRecipientId(null)} />}
      {isEditingTemplate && (
        <TemplateSheet exampleCustomer={debtors[0]?.customer} onClose={() => setEditingTemplate(false)} />
      )}
    </Page>
  );
}
