import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/src/components/feedback';
import { Labelled, SwitchRow } from '@/src/components/forms';
import { Card, ChoiceChips, Notice } from '@/src/components/ui';

import { DEFAULT_TIMEOUT_MINUTES, TIMEOUT_MINUTES, type AuthenticationResult } from './app-lock';
import { useAppLock } from './app-lock-provider';

export function LockSettings(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const lock = useAppLock();
  const timeoutMinutes = useStore(lock.store, (state) => state.timeoutMinutes);
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);
  const options = TIMEOUT_MINUTES.map((count: number) => ({
    value: count,
    label: t('accounts.lock.minutes', { count }),
  }));

  function changeTimeout(minutes: number | null): void {
    lock.changeTimeout(minutes, t('accounts.lock.changePrompt')).then(setLastResult, toast.fail);
  }

  return (
    <Card>
      <SwitchRow
        label={t('accounts.lock.switch')}
        hint={t('accounts.lock.hint')}
        value={timeoutMinutes !== null}
        onChange={(isOn) => changeTimeout(isOn ? DEFAULT_TIMEOUT_MINUTES : null)}
      />
      {lastResult === 'unavailable' && <Notice tone="caution" message={t('accounts.lock.needsScreenLock')} />}
      {timeoutMinutes !== null && (
        <Labelled label={t('accounts.lock.timeout')}>
          <ChoiceChips
            label={t('accounts.lock.timeout')}
            options={options}
            value={timeoutMinutes}
            onChange={changeTimeout}
          />
        </Labelled>
      )}
    </Card>
  );
}
