import { normalisePhone, whatsAppDigits } from '@/core/format/phone';
import { useToast } from '@/src/components/feedback';
import { useBusiness } from '@/src/providers';
import { useServices } from '@/src/services';

export type MessageChannel = 'whatsApp' | 'sms' | 'share';

/**
 * Opens `text` in another app, adding the shop's country code to a local `phone`. Resolves with false, and
 * shows a toast, if the app did not open.
 */
export function useOpenMessage(): (
  phone: string | null,
  channel: MessageChannel,
  text: string,
) => Promise<boolean> {
  const { sharing } = useServices();
  const { country } = useBusiness();
  const toast = useToast();

  return async (phone, channel, text) => {
    try {
      if (channel === 'whatsApp') await sharing.openWhatsApp(phone && whatsAppDigits(phone, country), text);
      else if (channel === 'sms')
        await sharing.openSms(phone && (normalisePhone(phone, country) ?? phone), text);
      else await sharing.shareText(text);
      return true;
    } catch (error) {
      toast.fail(error);
      return false;
    }
  };
}
