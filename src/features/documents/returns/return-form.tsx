import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cents } from '@/core/decimal';
import type { Customer, Sale } from '@/core/records';
import { priceReturn } from '@/core/returns';
import { BlankState, NoMatches, useToast } from '@/src/components/feedback';
import { MethodChips, SearchBox, useLeaveGuard } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { AppText, Button, Card, PillTabs, SectionHeading } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useCorrection } from '@/src/features/sync';
import { useSearch } from '@/src/hooks';
import { problemText, useFormat } from '@/src/i18n';
import { useNewId, useSave, useToday } from '@/src/providers';

import { documentRoute } from '../routes';
import { balanceAfter } from '../void-effects';
import { QuantitySheet } from './quantity-sheet';
import { ReturnLine } from './return-line';
import {
  likelyRefundMethod,
  pickEverything,
  pickOf,
  returnableLines,
  settlingsOf,
  wantedLines,
  type ReturnPick,
  type ReturnPicks,
  type ReturnableLine,
  type Settling,
} from './return-plan';

interface ReturnFormProps {
  sale: Sale;
  customer: Customer | undefined;
}

/** With more lines than this, the list gets a search box and the choice about the money moves above it. */
const FEW_LINES = 6;

const nameOf = ({ line }: ReturnableLine): string => line.name;

export function ReturnForm({ sale, customer }: ReturnFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const [newId] = useNewId();
  const corrected = useCorrection('return.create');
  const id = corrected?.id ?? newId;
  // A correction keeps the day on which the money was handed back.
  const date = corrected?.date ?? today;
  const { save, problem } = useSave();
  const [picks, setPicks] = useState<ReturnPicks>(() =>
    Object.fromEntries(
      corrected?.lines.map(({ index, qty, damaged = false }) => [index, { qty, damaged }]) ?? [],
    ),
  );
  const [typing, setTyping] = useState<ReturnableLine | null>(null);
  const [search, setSearch] = useState('');
  const [preferred, setPreferred] = useState<Settling>(corrected?.refundMethod ? 'handBack' : 'onAccount');
  const [method, setMethod] = useState(corrected?.refundMethod ?? likelyRefundMethod(sale));

  const lines = useMemo(() => (sale.voided ? [] : returnableLines(sale)), [sale]);
  const { matches } = useSearch(lines, search, nameOf);
  const wanted = useMemo(() => wantedLines(lines, picks), [lines, picks]);
  const { totals } = useMemo(() => priceReturn(sale, wanted), [sale, wanted]);
  const hasPicks = wanted.length > 0;
  const leave = useLeaveGuard(hasPicks);
  const settlings = settlingsOf(sale);
  const settling = settlings.includes(preferred) ? preferred : settlings[0];
  const isLong = lines.length > FEW_LINES;

  const change = (item: ReturnableLine, pick: Partial<ReturnPick>): void =>
    setPicks((before) => ({ ...before, [item.index]: { ...pickOf(item, before), ...pick } }));

  async function takeBack(): Promise<void> {
    const data = {
      id,
      date,
      refDocId: sale.id,
      lines: wanted,
      refundMethod: settling === 'handBack' ? method : null,
    };
    const result = await save({ type: 'return.create', data }, { quiet: true });
    const note = result.ok && result.changes.documents?.find((document) => document.id === id);
    if (!note) return;
    toast.show(t('common.savedOnPhone'));
    leave(() => router.replace(documentRoute(note)));
  }

  const theMoney = lines.length > 0 && (
    <Card>
      {settlings.length > 1 && (
        <PillTabs
          label={t('documents.return.money')}
          options={settlings.map((value) => ({ value, label: t(`documents.return.settling.${value}`) }))}
          value={settling}
          onChange={setPreferred}
        />
      )}
      {settling === 'handBack' && (
        <MethodChips label={t('documents.return.handBackBy')} value={method} onChange={setMethod} />
      )}
      {settling === 'onAccount' && (
        <AppText variant="small" tone="soft">
          {t(settlings.length > 1 ? 'documents.return.onAccountHint' : 'documents.return.notPaid')}
        </AppText>
      )}
      {settling === 'onAccount' && customer && hasPicks && (
        <AppText variant="strong">{balanceAfter(customer, -cents(totals.baseTotal), t, format)}</AppText>
      )}
    </Card>
  );
  const everything = {
    label: t('documents.return.everything'),
    onPress: () => setPicks(pickEverything(lines, picks)),
  };
  const amount = format.money(totals.total, sale.currency);

  return (
    <Page
      scroll={false}
      title={t('documents.return.title')}
      subtitle={joinDetails([format.leftToRight(sale.number), sale.customerName])}
      pinned={isLong && <SearchBox value={search} onChange={setSearch} />}
      error={problem && problemText(problem)}
      footer={
        lines.length > 0 && (
          <Button
            disabled={!hasPicks}
            label={
              hasPicks ? t(`documents.return.save.${settling}`, { amount }) : t('documents.return.choose')
            }
            onPress={takeBack}
          />
        )
      }
    >
      {lines.length === 0 ? (
        <BlankState icon="keyboard-return" title={t('documents.return.nothingLeft')} />
      ) : (
        <ItemList
          items={matches}
          keyOf={({ index }) => String(index)}
          renderItem={(item) => (
            <ReturnLine
              item={item}
              currency={sale.currency}
              value={pickOf(item, picks)}
              onChange={(pick) => change(item, pick)}
              onType={() => setTyping(item)}
            />
          )}
          resetKey={search}
          header={
            <>
              {isLong && theMoney}
              <SectionHeading
                title={t('documents.return.what')}
                action={search === '' ? everything : undefined}
              />
            </>
          }
          empty={<NoMatches />}
          footer={!isLong && theMoney}
        />
      )}
      {typing && (
        <QuantitySheet
          item={typing}
          value={pickOf(typing, picks).qty}
          onChange={(qty) => change(typing, { qty })}
          onClose={() => setTyping(null)}
        />
      )}
    </Page>
  );
}
