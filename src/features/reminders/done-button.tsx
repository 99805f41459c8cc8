import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui';

import type { OpenReminder } from './open-reminders';
import { useEndReminder } from './use-reminders';

export function DoneButton({ reminder, customer }: OpenReminder): ReactElement {
  const { t } = useTranslation();
  const end = useEndReminder();
  return (
    <IconButton
      icon="check-circle-outline"
      tone="brand"
      label={t('reminders.markDone', { name: customer.name })}
      onPress={() => end(reminder, 'done')}
    />
  );
}
