import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSale } from '@/core/collections';
import { signOf, unsigned } from '@/core/decimal';
import { field } from '@/core/fields';
import type { Customer, Document, Sale } from '@/core/records';
import { DoneSheet } from '@/src/components/feedback';
import { Button, ButtonRow, Card, ValueRow } from '@/src/components/ui';
import type { Paper } from '@/src/features/paper/paper';
import { ShareSheet } from '@/src/features/paper/share-sheet';
import { usePrint } from '@/src/features/printer/use-print';
import { useFormat } from '@/src/i18n';

import { DoubleTapShield } from './double-tap-shield';
import { useBuyer } from './use-bill';
import type { SavedParams } from './use-save-sale';

interface SavedSheetProps {
  document: Document;
  paper: Paper;
}

/** Lies over a sale's own screen when a save has just opened it. */
export function SavedSheet({ document, paper }: SavedSheetProps): ReactElement | null {
  const { saved } = useLocalSearchParams<SavedParams>();
  return saved === '1' && isSale(document) ? <OpenSavedSheet document={document} paper={paper} /> : null;
}

function OpenSavedSheet({ document, paper }: { document: Sale; paper: Paper }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const params = useLocalSearchParams<SavedParams>();
  const customer = useBuyer(document);
  const [isSending, setSending] = useState(false);

  const change = field.positiveMoney.safeParse(params.change).data;
  const total = format.money(document.total, document.currency);
  const account = customer && signOf(customer.balance) !== 0 ? customer : null;
  const close = (): void => router.setParams({ saved: undefined, change: undefined, next: undefined });
  const { printButton, printFeedback } = usePrint(paper, { onShare: () => setSending(true), onLeave: close });

  return (
    <DoneSheet
      title={change ? t('selling.pay.change') : t('selling.saved.sale')}
      amount={change ? format.money(change, document.currency) : total}
      message={t('common.savedOnPhone')}
      onClose={close}
      footer={
        <>
          {printFeedback}
          <ButtonRow>
            <Button variant="secondary" label={t(`selling.saved.see.${document.type}`)} onPress={close} />
            <Button
              variant="secondary"
              icon="send-outline"
              label={t('common.send')}
              onPress={() => setSending(true)}
            />
            {printButton}
          </ButtonRow>
          <Button
            icon="plus"
            label={t('selling.saved.next')}
            onPress={() => router.replace(params.next === 'quick' ? '/quick' : '/sell')}
          />
          <DoubleTapShield />
        </>
      }
    >
      {change || account ? (
        <Card>
          {change ? <ValueRow label={t('selling.saved.total')} amount={total} /> : null}
          {account && <NewBalance customer={account} />}
        </Card>
      ) : null}
      <ShareSheet paper={paper} showPrint={false} visible={isSending} onClose={() => setSending(false)} />
    </DoneSheet>
  );
}

function NewBalance({ customer: { name, balance } }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(unsigned(balance));
  return signOf(balance) > 0 ? (
    <ValueRow strong tone="bad" label={t('selling.saved.nowOwes', { name })} amount={amount} />
  ) : (
    <ValueRow strong tone="good" label={t('selling.saved.nowInCredit', { name })} amount={amount} />
  );
}
