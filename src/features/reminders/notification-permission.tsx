import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { Notice } from '@/src/components/ui';
import { useLatest } from '@/src/providers';
import { useServices } from '@/src/services';

const PERMISSION = ['notification-permission'];
const ASKED = 'reminders.asked';

/** Shows the system's prompt, unbidden, only once on a phone. */
export function useAskOnce(): () => void {
  const { notifications, storage } = useServices();
  const queries = useQueryClient();

  async function ask(): Promise<void> {
    if (await storage.getItem(ASKED)) return;
    await notifications.permission.request();
    await queries.resetQueries({ queryKey: PERMISSION });
    await storage.setItem(ASKED, 'yes');
  }

  return useLatest(() => void ask().catch(console.error));
}

/** Says so while reminders cannot ring. */
export function NotificationsOff(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications, phone } = useServices();
  const { data: state, refetch } = useQuery({
    queryKey: PERMISSION,
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    queryFn: () => notifications.permission.state(),
  });

  async function turnOn(): Promise<void> {
    await (state === 'denied' ? phone.openSettings() : notifications.permission.request());
    await refetch();
  }

  if (!state || state === 'granted') return null;
  return (
    <Notice
      icon="bell-off-outline"
      tone="caution"
      message={t('reminders.notificationsOff')}
      action={{ label: t('reminders.turnOn'), onPress: () => turnOn().catch(toast.fail) }}
    />
  );
}
