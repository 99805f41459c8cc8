import type { Customer } from '@/core/records';
import { useSave } from '@/src/providers';

import { useOpenMessage, type MessageChannel } from './use-open-message';

/** Opens `text` in another app and sets the customer's `remindedAt`. Resolves with whether the app opened. */
export function useSendReminder(): (
  customer: Customer,
  channel: MessageChannel,
  text: string,
) => Promise<boolean> {
  const openMessage = useOpenMessage();
  const { save } = useSave();

  return async ({ id, phone }, channel, text) => {
    const isOpened = await openMessage(phone, channel, text);
    if (isOpened) await save({ type: 'customer.remind', data: { id } });
    return isOpened;
  };
}
