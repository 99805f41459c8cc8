import type { Services } from '@/src/services';

import type { AppLock } from './app-lock';

/** Returns `services` with every call that opens a system screen or another app reported to `lock`. */
export function trackServices(services: Services, lock: AppLock): Services {
  const { billing, contacts, filePicker, phone, picturePicker, sharing } = services;
  return {
    ...services,
    billing: billing && {
      ...billing,
      purchase: (...args) => lock.trackExternalActivity(() => billing.purchase(...args)),
    },
    contacts: {
      ...contacts,
      pick: () => lock.trackExternalActivity(() => contacts.pick()),
      shareMore: () => lock.trackExternalActivity(() => contacts.shareMore()),
    },
    filePicker: {
      ...filePicker,
      pick: (...args) => lock.trackExternalActivity(() => filePicker.pick(...args)),
    },
    phone: { ...phone, openSettings: () => lock.trackExternalLaunch(() => phone.openSettings()) },
    picturePicker: {
      ...picturePicker,
      pick: (...args) => lock.trackExternalActivity(() => picturePicker.pick(...args)),
    },
    sharing: {
      ...sharing,
      sharePdf: (...args) => lock.trackExternalActivity(() => sharing.sharePdf(...args)),
      shareView: (...args) => lock.trackExternalActivity(() => sharing.shareView(...args)),
      shareCsv: (...args) => lock.trackExternalActivity(() => sharing.shareCsv(...args)),
      shareText: (...args) => lock.trackExternalLaunch(() => sharing.shareText(...args)),
      openWhatsApp: (...args) => lock.trackExternalLaunch(() => sharing.openWhatsApp(...args)),
      openSms: (...args) => lock.trackExternalLaunch(() => sharing.openSms(...args)),
      openLink: (...args) => lock.trackExternalLaunch(() => sharing.openLink(...args)),
    },
  };
}
