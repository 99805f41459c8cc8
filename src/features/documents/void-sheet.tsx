import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDocument } from '@/core/collections';
import { unsigned } from '@/core/decimal';
import { entryOf } from '@/core/entries';
import { problemOf } from '@/core/errors';
import { field } from '@/core/fields';
import { entryTitle } from '@/core/format/ledger-wording';
import type { Fact } from '@/core/records';
import { Sheet, useToast } from '@/src/components/feedback';
import { BoundInput, rule, useRuledForm } from '@/src/components/forms';
import { Column } from '@/src/components/layout';
import { AppText, Button, ButtonRow, Notice } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { problemText, useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useHistory } from '@/src/providers';

import { moneyToMove, voidEffects, voidIntent } from './void-effects';

interface VoidSheetProps {
  fact: Fact;
  onClose: () => void;
  onVoided?: () => void;
}

const RULES = { reason: rule.optional(rule.text(field.note)) };

export function VoidSheet({ fact, onClose, onVoided }: VoidSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const toast = useToast();
  const form = useRuledForm(RULES);
  const customer = useBooksState(({ customers }) => customers.get(fact.customerId ?? ''));
  const { error: obstacle } = useHistory(
    () => books.preview([voidIntent(fact, books.today(), null)]),
    [fact],
  );
  const cash = moneyToMove(fact, t, format);
  const amount = isDocument(fact)
    ? format.money(fact.total, fact.currency)
    : format.money(unsigned(fact.amount));
  const heading = {
    title: t('documents.void.title'),
    subtitle: joinDetails([entryTitle(entryOf(fact), t, format), amount]),
  };

  const confirm = form.submit(async ({ reason }) => {
    await books.save([voidIntent(fact, books.today(), reason)]);
    onClose();
    toast.show(t('common.status.voided'));
    onVoided?.();
  });

  if (obstacle) {
    return (
      <Sheet {...heading} onClose={onClose}>
        <Notice tone="caution" message={problemText(problemOf(obstacle))} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...heading}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('documents.void.keep')} onPress={onClose} />
          <Button variant="danger" icon="cancel" label={t('documents.void.confirm')} onPress={confirm} />
        </ButtonRow>
      }
    >
      {cash ? <Notice tone="caution" icon="cash-refund" message={cash} /> : null}
      <Column gap={2}>
        {voidEffects(fact, customer, t, format).map((effect) => (
          <AppText key={effect}>{effect}</AppText>
        ))}
      </Column>
      <BoundInput
        form={form}
        name="reason"
        label={t('documents.void.reason')}
        hint={t('documents.void.reasonHint')}
      />
    </Sheet>
  );
}
