import { whatsAppDigits } from '@/core/format/phone';
import type { Customer } from '@/core/records';
import { useToast } from '@/src/components/feedback';
import { useBusiness, useSave } from '@/src/providers';
import { useServices } from '@/src/services';

export type ReminderChannel = 'whatsApp' | 'sms' | 'share';

/** Opens the message in another app and notes that on the customer. Answers false, with a toast, if it did not open. */
export function useSendReminder(): (
  customer: Customer,
  channel: ReminderChannel,
  text: string,
) => Promise<boolean> {
  const { sharing } = useServices();
  const { country } = useBusiness();
  const { save } = useSave();
  const toast = useToast();

  return async ({ id, phone }, channel, text) => {
    try {
      if (channel === 'whatsApp') await sharing.openWhatsApp(phone && whatsAppDigits(phone, country), text);
      else if (channel === 'sms') await sharing.openSms(phone, text);
      else await sharing.shareText(text);
    } catch (error) {
      toast.fail(error);
      return false;
    }
    await save({ type: 'customer.remind', data: { id } });
    return true;
  };
}
