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

/** How the money came, and how much. A blank amount shows what it stands for. */
export function TenderFields({ bill, change }: TenderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { newId } = useBooks();
  const { tenders, currency } = bill;
  const only = tenders.length === 1 ? tenders[0] : undefined;
  const unused = METHODS.find((method) => tenders.every((tender) => tender.method !== method));

  const edit = ({ id }: CartTender, patch: Partial<CartTender>): void =>
    change((now) => editTender(now, id, patch));
  const remove = ({ id }: CartTender): void =>
    change((now) => {
      const others = now.tenders.filter((tender) => tender.id !== id);
      return others.length > 0 ? { ...now, tenders: others } : now;
    });

  function split(): void {
    const part = { id: newId(), method: unused ?? 'other', typed: '' };
    change((now) => ({ ...now, tenders: [...now.tenders, part] }));
  }

  function amountChip(tender: CountedTender, label: string, amount: string | null): ReactElement {
    const typed = format.editable(amount);
    return (
      <Chip
        key={typed}
        role="checkbox"
        label={label}
        selected={tender.typed === typed}
        onPress={() => edit(tender, { typed })}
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
                label={only ? undefined : t('selling.pay.partMethod', part)}
                value={tender.method}
                onChange={(method) => edit(tender, { method })}
              />
              <DecimalField
                kind="money"
                currency={currency}
                label={only ? t('selling.pay.amount') : t('selling.pay.partAmount', part)}
                placeholder={format.amount(money(tender.handed))}
                value={tender.typed}
                error={tender.problem && problemText(tender.problem)}
                onChange={(typed) => edit(tender, { typed })}
                action={
                  !only && (
                    <IconButton
                      icon="close"
                      tone="soft"
                      label={t('selling.pay.removePart', part)}
                      onPress={() => remove(tender)}
                    />
                  )
                }
              />
            </Column>
          );
        })}
      </Column>
      <ChipRow>
        {only && [
          amountChip(only, t('selling.pay.exact'), null),
          ...(only.method === 'cash' ? likelyBanknotes(bill.total) : []).map((note) =>
            amountChip(only, format.money(note, currency), note),
          ),
          amountChip(only, t('selling.pay.nothing'), NO_MONEY),
        ]}
        {tenders.length < METHODS.length && (
          <Chip
            icon="call-split"
            label={only ? t('selling.pay.split') : t('selling.pay.addPart')}
            onPress={split}
          />
        )}
      </ChipRow>
    </Column>
  );
}
