import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPayment } from '@/core/collections';
import { Page, goBack } from '@/src/components/layout';
import { Button, ButtonRow, Notice } from '@/src/components/ui';
import { PaperPreview } from '@/src/features/paper/paper-preview';
import { ShareSheet } from '@/src/features/paper/share-sheet';
import { usePrint } from '@/src/features/printer/use-print';
import { SyncBadge, SyncNotice } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';

import { FactLinks } from './fact-links';
import { MissingFact } from './missing-fact';
import type { FactParams } from './routes';
import { useFact } from './use-fact';
import { useVoid } from './use-void';

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, date, saved } = useLocalSearchParams<FactParams>();
  const live = useFact(id, date);
  const { mayVoid, askToVoid, voidSheet } = useVoid();
  const [isSharing, setSharing] = useState(false);
  const { fact: payment, paper, customer } = live;
  const { printButton, printFeedback } = usePrint(paper, { onShare: () => setSharing(true) });

  if (!payment || !isPayment(payment) || !paper) return <MissingFact live={live} />;
  return (
    <Page
      title={t('ledger.kind.payment')}
      actions={live.isPending && <SyncBadge recordId={id} />}
      footer={
        <>
          {printFeedback}
          <ButtonRow>
            {saved ? <Button variant="secondary" label={t('common.done')} onPress={goBack} /> : null}
            {printButton}
            <Button icon="share-variant-outline" label={t('common.share')} onPress={() => setSharing(true)} />
          </ButtonRow>
        </>
      }
    >
      {saved && !payment.voided ? (
        <Notice
          tone="good"
          title={t('common.savedOnPhone')}
          message={t('documents.received', { amount: format.money(payment.amount) })}
        />
      ) : null}
      {!live.isPending && <SyncNotice recordId={id} />}
      <PaperPreview paper={paper} />
      <FactLinks fact={payment} customer={customer} />
      {mayVoid && !payment.voided && (
        <Button
          variant="danger"
          icon="cancel"
          label={t('documents.void.payment')}
          onPress={() => askToVoid(payment)}
        />
      )}
      <ShareSheet paper={paper} showPrint={false} visible={isSharing} onClose={() => setSharing(false)} />
      {voidSheet}
    </Page>
  );
}
