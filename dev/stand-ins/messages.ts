import type { Sharing } from '@/src/services/sharing';

import { type Outside, record } from './outside';

/** Keeps what would open another app, so that no real host or number is ever reached. */
export function createMessagesStandIn(
  outside: Outside,
): Pick<Sharing, 'shareText' | 'openWhatsApp' | 'openSms' | 'openLink'> {
  return {
    shareText: (text) => record(outside, { kind: 'text', text }),
    openWhatsApp: (to, text) => record(outside, { kind: 'whatsapp', to, text }),
    openSms: (to, text) => record(outside, { kind: 'sms', to, text }),
    openLink: (text) => record(outside, { kind: 'link', text }),
  };
}
