import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDocument, isSale } from '@/core/collections';
import { NO_MONEY } from '@/core/decimal';
import { entryOf } from '@/core/entries';
import type { Document } from '@/core/records';
import { Page, Row } from '@/src/components/layout';
import { Badge, Button, ButtonRow, Chip, ChipRow } from '@/src/components/ui';
import { formatHeadline } from '@/src/features/paper/paper';
import { PaperPreview } from '@/src/features/paper/paper-preview';
import { ShareSheet } from '@/src/features/paper/share-sheet';
import { usePrint } from '@/src/features/printer/use-print';
import { SavedSheet } from '@/src/features/selling/saved-sheet';
import { SyncBadge, SyncNotice } from '@/src/features/sync';
import { useMay, useToday } from '@/src/providers';

import { STATUS_MOODS, daysOverdue, isReturnable } from './document-state';
import { FactLinks } from './fact-links';
import { MissingFact } from './missing-fact';
import { returnRoute, type FactParams } from './routes';
import { useFact } from './use-fact';
import { useVoid } from './use-void';

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams<FactParams>();
  const live = useFact(id, date);
  const mayReturn = useMay('return');
  const { mayVoid, askToVoid, voidSheet } = useVoid();
  const [isSharing, setSharing] = useState(false);
  const { fact: document, paper, customer, isRefused } = live;
  const { printButton, printFeedback } = usePrint(paper, { onShare: () => setSharing(true) });

  if (!document || !isDocument(document) || !paper) return <MissingFact live={live} />;
  const title = t(`common.documentType.${document.type}`);

  if (isRefused) {
    return (
      <Page title={title}>
        <SyncNotice recordId={id} />
        <PaperPreview paper={paper} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      subtitle={formatHeadline(paper)}
      actions={live.isPending && <SyncBadge recordId={id} />}
      footer={
        <>
          {printFeedback}
          <ButtonRow>
            {document.due !== NO_MONEY && (
              <Button
                variant="secondary"
                label={t('documents.recordPayment')}
                onPress={() => router.push(`/pay?customerId=${document.customerId}&docId=${id}`)}
              />
            )}
            {printButton}
            <Button icon="share-variant-outline" label={t('common.share')} onPress={() => setSharing(true)} />
          </ButtonRow>
        </>
      }
    >
      <Row wrap gap={2} justify="space-between">
        <StatusBadge document={document} />
        <ChipRow>
          {mayReturn && isSale(document) && isReturnable(document) && (
            <Chip
              icon="keyboard-return"
              label={t('documents.return.title')}
              onPress={() => router.push(returnRoute(document))}
            />
          )}
          {mayVoid && !document.voided && (
            <Chip icon="cancel" label={t('documents.void.action')} onPress={() => askToVoid(document)} />
          )}
        </ChipRow>
      </Row>
      {!live.isPending && <SyncNotice recordId={id} />}
      <PaperPreview paper={paper} />
      <FactLinks fact={document} customer={customer} />
      <ShareSheet paper={paper} showPrint={false} visible={isSharing} onClose={() => setSharing(false)} />
      {voidSheet}
      <SavedSheet document={document} paper={paper} />
    </Page>
  );
}

function StatusBadge({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const count = daysOverdue(entryOf(document), useToday());
  const { status } = document;
  if (!isSale(document) && !document.voided) return <Badge tone="brand" label={t('documents.returned')} />;
  if (count > 0)
    return <Badge tone="bad" icon="clock-alert-outline" label={t('documents.daysOverdue', { count })} />;
  return <Badge tone={STATUS_MOODS[status]} label={t(`common.status.${status}`)} />;
}
