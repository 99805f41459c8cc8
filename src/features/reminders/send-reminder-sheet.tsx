import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { TextField } from '@/src/components/forms';
import { useFormat } from '@/src/i18n';
import { useBusiness } from '@/src/providers';

import { ChannelButtons } from './channel-buttons';
import { buildReminderMessage } from './reminder-message';
import type { MessageChannel } from './use-open-message';
import { useSendReminder } from './use-send-reminder';

interface SendReminderSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function SendReminderSheet({ customer, onClose }: SendReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const sendReminder = useSendReminder();
  // Until it is edited the message follows the balance, which a sync may still change after a cold start.
  const [edited, setEdited] = useState<string | null>(null);
  const text = edited ?? buildReminderMessage(business, customer);

  async function sendAndClose(channel: MessageChannel): Promise<void> {
    if (await sendReminder(customer, channel, text)) onClose();
  }

  return (
    <Sheet
      title={t('reminders.send')}
      subtitle={
        customer.remindedAt && t('reminders.compose.last', { when: format.dateTime(customer.remindedAt) })
      }
      onClose={onClose}
      dirty={edited !== null}
      footer={<ChannelButtons disabled={text.trim() === ''} onPress={sendAndClose} />}
    >
      <TextField
        multiline
        numberOfLines={10}
        label={t('reminders.compose.message')}
        hint={customer.phone ? undefined : t('reminders.compose.noPhone')}
        value={text}
        onChange={setEdited}
      />
    </Sheet>
  );
}
