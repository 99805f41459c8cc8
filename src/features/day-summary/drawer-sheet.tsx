import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drawer, DrawerCount } from '@/core/day-summary';
import { field } from '@/core/fields';
import { Sheet } from '@/src/components/feedback';
import { BoundInput, rule, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';

interface DrawerSheetProps {
  title: string;
  drawer: Drawer;
  /** May throw a `Refusal`, which the sheet displays while keeping the input. */
  onSave: (count: DrawerCount) => Promise<void>;
  onClose: () => void;
}

const RULES = {
  openingFloat: rule.optional(rule.decimal('money', field.money)),
  counted: rule.optional(rule.decimal('money', field.money)),
};

export function DrawerSheet({ title, drawer, onSave, onClose }: DrawerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency, openingFloat, counted } = drawer;
  const form = useRuledForm(RULES, { openingFloat, counted });
  const save = form.submit(async (count) => {
    await onSave(count);
    onClose();
  });

  return (
    <Sheet
      title={title}
      subtitle={t('day.drawer.storedLocally')}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <BoundInput
        autoFocus={openingFloat === null}
        form={form}
        name="openingFloat"
        next="counted"
        currency={currency}
        label={t('day.drawer.openingFloat')}
        hint={t('day.drawer.openingFloatHint')}
      />
      <BoundInput
        autoFocus={openingFloat !== null}
        form={form}
        name="counted"
        currency={currency}
        label={t('day.drawer.counted')}
        hint={t('day.drawer.countedHint')}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
