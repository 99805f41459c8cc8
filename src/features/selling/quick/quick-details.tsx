import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/core/limits';
import type { Method } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { METHOD_ICONS, MethodChips, TextField } from '@/src/components/forms';
import { Button, Chip, ChipRow } from '@/src/components/ui';

import type { ChangeCart } from '../cart/cart';
import type { QuickSale } from './quick-sale';

interface QuickDetailsProps {
  sale: QuickSale;
  changeCart: ChangeCart;
  onNote: (note: string) => void;
}

/** The note and the method. Each opens a sheet, so that the keyboard never fights the keypad for room. */
export function QuickDetails({ sale: { cart, note }, changeCart, onNote }: QuickDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'note' | 'method' | null>(null);
  const method = cart.tenders[0]?.method ?? 'cash';
  const methodName = t(`common.method.${method}`);
  const close = (): void => setOpen(null);

  function choose(chosen: Method): void {
    changeCart((now) => ({ ...now, tenders: now.tenders.map((tender) => ({ ...tender, method: chosen })) }));
    close();
  }

  return (
    <>
      <ChipRow scroll>
        <Chip
          icon={METHOD_ICONS[method]}
          label={t('common.labelledValue', { label: t('common.paidBy'), value: methodName })}
          onPress={() => setOpen('method')}
        />
        <Chip
          icon="note-edit-outline"
          label={note.trim() || t('selling.quick.addNote')}
          onPress={() => setOpen('note')}
        />
      </ChipRow>
      <Sheet
        visible={open === 'note'}
        title={t('selling.quick.addNote')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <TextField
          label={t('common.note')}
          hint={t('selling.quick.noteHint')}
          autoFocus
          maxLength={LIMITS.nameLength}
          value={note}
          onChange={onNote}
          onSubmitEditing={close}
        />
      </Sheet>
      <Sheet visible={open === 'method'} title={t('selling.quick.title')} onClose={close}>
        <MethodChips value={method} onChange={choose} />
      </Sheet>
    </>
  );
}
