import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { WriteType } from '@/core/writes';
import { Sheet } from '@/src/components/feedback';
import { Column } from '@/src/components/layout';
import { Button, ButtonRow, Notice, ValueRow } from '@/src/components/ui';
import type { RefusedWrite } from '@/src/data/state';
import { joinDetails } from '@/src/features/paper/paper';
import { useProblemText, type TextKey } from '@/src/i18n';
import { useHistory } from '@/src/providers';

import { correctionRoute } from './correction-route';
import { useBackupActions } from './use-backup-actions';
import { useWording } from './use-wording';
import { detailsOf, namedFactId } from './write-details';
import { summaryOf } from './write-summary';

const LOSSES: Partial<Record<WriteType, TextKey>> = {
  'sale.create': 'backup.discard.sale',
  'payment.create': 'backup.discard.payment',
};

interface RefusedSheetProps {
  refused: RefusedWrite;
  onClose: () => void;
}

export function RefusedSheet({ refused, onClose }: RefusedSheetProps): ReactElement {
  const wording = useWording();
  const problemText = useProblemText();
  const { retry, discard } = useBackupActions();
  const { t, format } = wording;
  const { write, refusal } = refused;
  const factId = namedFactId(write);
  const fact = useHistory(async (history) => (factId ? history.fact(factId) : null), [factId]);
  const { kind, subject, amount } = summaryOf(write, wording);
  const loss = t(LOSSES[write.type] ?? 'backup.discard.other', {
    what: joinDetails([kind, subject, amount]),
  });
  const form = correctionRoute(refused, wording);

  const closeThen = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={subject ?? kind}
      subtitle={joinDetails([subject && kind, format.dateTime(write.at)])}
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            <Button variant="danger" label={t('common.discard')} onPress={() => discard([refused], loss)} />
            <Button
              variant={form ? 'secondary' : 'primary'}
              label={t('common.retry')}
              onPress={closeThen(() => retry([refused]))}
            />
          </ButtonRow>
          {form && (
            <Button
              icon="pencil-outline"
              label={t('backup.correct')}
              onPress={closeThen(() => router.push(form))}
            />
          )}
        </>
      }
    >
      <Notice tone="bad" title={t('common.refused')} message={problemText(refusal)} />
      <Column>
        {amount && <ValueRow strong label={t('common.total')} amount={amount} />}
        {detailsOf(write, fact.data ?? null, wording).map(([label, value], index) => (
          <ValueRow key={index} label={label} value={value} />
        ))}
      </Column>
    </Sheet>
  );
}
