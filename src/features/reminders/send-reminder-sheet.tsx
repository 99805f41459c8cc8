import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { TextField } from '@/src/components/forms';
import { Button, ButtonRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBusiness } from '@/src/providers';

import { reminderMessage } from './reminder-message';
import { useSendReminder, type ReminderChannel } from './use-send-reminder';

interface SendReminderSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function SendReminderSheet({ customer, onClose }: SendReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const send = useSendReminder();
  // Until it is edited the message follows the balance, which a sync may still change after a cold start.
  const [edited, setEdited] = useState<string | null>(null);
  const text = edited ?? reminderMessage(business, customer);

  const by = (channel: ReminderChannel): { disabled: boolean; onPress: () => Promise<unknown> } => ({
    disabled: text.trim() === '',
    onPress: async () => (await send(customer, channel, text)) && onClose(),
  });

  return (
    <Sheet
      title={t('reminders.send')}
      subtitle={
        customer.remindedAt && t('reminders.compose.last', { when: format.dateTime(customer.remindedAt) })
      }
      onClose={onClose}
      dirty={edited !== null}
      footer={
        <>
          <Button icon="whatsapp" label={t('reminders.compose.whatsApp')} {...by('whatsApp')} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="message-text-outline"
              label={t('reminders.compose.sms')}
              {...by('sms')}
            />
            <Button
              variant="secondary"
              icon="share-variant-outline"
              label={t('common.share')}
              {...by('share')}
            />
          </ButtonRow>
        </>
      }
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
