import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { Button } from '@/src/components/ui';

/** A new code voids the last, so the last is given time to arrive. */
const PAUSE_SECONDS = 30;

/** Mounted just after a code was mailed. */
export function ResendButton({ onResend }: { onResend: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [seconds, setSeconds] = useState(PAUSE_SECONDS);
  const isPaused = seconds > 0;

  useEffect(() => {
    if (!isPaused) return;
    // Timers sleep while the user is in their mail, so this reads the clock.
    const endMs = Date.now() + PAUSE_SECONDS * 1_000;
    const timer = setInterval(() => setSeconds(Math.round((endMs - Date.now()) / 1_000)), 1_000);
    return () => clearInterval(timer);
  }, [isPaused]);

  async function resend(): Promise<void> {
    await onResend();
    setSeconds(PAUSE_SECONDS);
    toast.show(t('accounts.code.resent'));
  }

  return (
    <Button
      variant="quiet"
      compact
      disabled={isPaused}
      label={isPaused ? t('accounts.code.resendIn', { seconds }) : t('accounts.code.resend')}
      onPress={() => resend().catch(toast.fail)}
    />
  );
}
