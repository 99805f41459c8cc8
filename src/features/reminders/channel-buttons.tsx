import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/src/components/ui';

import type { MessageChannel } from './use-open-message';

interface ChannelButtonsProps {
  disabled?: boolean;
  onPress: (channel: MessageChannel) => Promise<unknown>;
}

export function ChannelButtons({ disabled, onPress }: ChannelButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="message-text-outline"
          label={t('reminders.compose.sms')}
          disabled={disabled}
          onPress={() => onPress('sms')}
        />
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('common.share')}
          disabled={disabled}
          onPress={() => onPress('share')}
        />
      </ButtonRow>
      <Button
        icon="whatsapp"
        label={t('reminders.compose.whatsApp')}
        disabled={disabled}
        onPress={() => onPress('whatsApp')}
      />
    </>
  );
}
