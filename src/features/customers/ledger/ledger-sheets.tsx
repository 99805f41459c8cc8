import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import type { Customer, Reminder } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { MenuRow, RowGroup } from '@/src/components/ui';
import { ReminderSheet } from '@/src/features/reminders/reminder-sheet';
import { SendReminderSheet } from '@/src/features/reminders/send-reminder-sheet';
import { StatementLinkSheet } from '@/src/features/statement-link/statement-link-sheet';
import { useMay } from '@/src/providers';

import { AdjustmentSheet } from '../adjustment-sheet';

export type LedgerSheet =
  { name: 'menu' | 'send' | 'link' | 'write_off' | 'refund' } | { name: 'reminder'; reminder?: Reminder };

interface LedgerSheetsProps {
  customer: Customer;
  sheet: LedgerSheet;
  onChange: (sheet: LedgerSheet | null) => void;
}

export function LedgerSheets({ customer, sheet, onChange }: LedgerSheetsProps): ReactElement {
  const shared = { customer, onClose: () => onChange(null) };
  switch (sheet.name) {
    case 'menu':
      return <Menu customer={customer} onChange={onChange} />;
    case 'send':
      return <SendReminderSheet {...shared} />;
    case 'link':
      return <StatementLinkSheet {...shared} />;
    case 'reminder':
      return <ReminderSheet {...shared} reminder={sheet.reminder} />;
    default:
      return <AdjustmentSheet {...shared} kind={sheet.name} />;
  }
}

function Menu({ customer, onChange }: Omit<LedgerSheetsProps, 'sheet'>): ReactElement {
  const { t } = useTranslation();
  const mayAdjust = useMay('void') && signOf(customer.balance) !== 0;
  const kind = signOf(customer.balance) > 0 ? 'write_off' : 'refund';

  function edit(): void {
    onChange(null);
    router.push(`/customers/edit?id=${customer.id}`);
  }

  return (
    <Sheet title={customer.name} subtitle={customer.email} onClose={() => onChange(null)}>
      <RowGroup>
        <MenuRow
          icon="pencil-outline"
          title={t('customers.edit')}
          subtitle={t('customers.ledger.editHint')}
          onPress={edit}
        />
        <MenuRow
          icon="link-variant"
          title={t('collect.link.title')}
          subtitle={t('collect.link.menuHint')}
          onPress={() => onChange({ name: 'link' })}
        />
        {mayAdjust && (
          <MenuRow
            icon={kind === 'refund' ? 'cash-refund' : 'eraser'}
            title={t(`customers.adjust.title.${kind}`)}
            subtitle={t(`customers.adjust.about.${kind}`)}
            onPress={() => onChange({ name: kind })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
