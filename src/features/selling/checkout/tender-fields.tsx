import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, money } from '@/core/decimal';
import { METHODS } from '@/core/records';
import { DecimalField, MethodChips } from '@/src/components/forms';
import { Column } from '@/src/components/layout';
import { Chip, ChipRow, IconButton } from '@/src/components/ui';
import { useFormat, useProblemText } from '@/src/i18n';
import { useBooks } from '@/src/providers';

import type { Bill } from '../cart/bill';
import { editTender, type CartTender, type ChangeCart } from '../cart/cart';
import { likelyBanknotes, type CountedTender } from '../cart/tenders';

interface TenderFieldsProps {
  bill: Bill;
  change: ChangeCart;
}

/** The method and amount of each tender. A blank amount shows its computed value as the placeholder. */
export function TenderFields({ bill, change }: TenderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { newId } = useBooks();
  const { tenders, currency } = bill;
  const singleTender = tenders.length === 1 ? tenders[0] : undefined;
  const isUnpaid = singleTender?.typed === format.editable(NO_MONEY);
  const unusedMethod = METHODS.find((method) => tenders.every((tender) => tender.method !== method));

  const updateTender = ({ id }: CartTender, patch: Partial<CartTender>): void =>
    change((now) => editTender(now, id, patch));
  const removeTender = ({ id }: CartTender): void =>
    change((now) => {
      const others = now.tenders.filter((tender) => tender.id !== id);
      return others.length > 0 ? { ...now, tenders: others } : now;
    });

  function addTender(): void {
    const part = { id: newId(), method: unusedMethod ?? 'other', typed: '' };
    change((now) => ({ ...now, tenders: [...now.tenders, part] }));
  }

  function renderAmountChip(tender: CountedTender, label: string, amount: string | null): ReactElement {
    const typed = format.editable(amount);
    return (
      <Chip
        key={typed}
        role="checkbox"
        label={label}
        selected={tender.typed === typed}
        onPress={() => updateTender(tender, { typed })}
      />
    );
  }

  return (
    <Column gap={2}>
      <Column gap={5}>
        {tenders.map((tender, index) => {
          const part = { number: index + 1 };
          return (
            <Column key={tender.id}>
              <MethodChips
                label={singleTender ? undefined : t('selling.pay.partMethod', part)}
                value={isUnpaid ? null : tender.method}
                onChange={(method) => updateTender(tender, isUnpaid ? { method, typed: '' } : { method })}
              />
              <DecimalField
                kind="money"
                currency={currency}
                label={singleTender ? t('selling.pay.amount') : t('selling.pay.partAmount', part)}
                placeholder={format.amount(money(tender.handed))}
                value={tender.typed}
                error={tender.problem && problemText(tender.problem)}
                onChange={(typed) => updateTender(tender, { typed })}
                action={
                  !singleTender && (
                    <IconButton
                      icon="close"
                      tone="soft"
                      label={t('selling.pay.removePart', part)}
                      onPress={() => removeTender(tender)}
                    />
                  )
                }
              />
            </Column>
          );
        })}
      </Column>
      <ChipRow>
        {singleTender && [
          renderAmountChip(singleTender, t('selling.pay.exact'), null),
          ...(singleTender.method === 'cash' ? likelyBanknotes(bill.total) : []).map((note) =>
            renderAmountChip(singleTender, format.money(note, currency), note),
          ),
          renderAmountChip(singleTender, t('selling.pay.nothing'), NO_MONEY),
        ]}
        {tenders.length < METHODS.length && (
          <Chip
            icon="call-split"
            label={singleTender ? t('selling.pay.split') : t('selling.pay.addPart')}
            onPress={addTender}
          />
        )}
      </ChipRow>
    </Column>
  );
}
