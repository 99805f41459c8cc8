import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';

import { BlankState, ScreenCover, useToast } from '@/src/components/feedback';
import { Column, Page } from '@/src/components/layout';
import { Button } from '@/src/components/ui';
import { Brand } from '@/src/features/accounts/brand';
import { useSingleFlight } from '@/src/hooks';
import { useLatest } from '@/src/providers';
import { useServices } from '@/src/services';

import type { AppLock } from './app-lock';

interface LockProps {
  lock: AppLock;
}

/** Android's back button leaves the app, and does not close the screens under the cover. */
function useExitOnBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function LockScreen({ lock }: LockProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [unlock] = useSingleFlight(async () => {
    const result = await lock.unlock(t('accounts.lock.prompt'));
    if (result === 'unavailable') toast.fail(t('accounts.lock.turnedOff'));
  });
  const showPrompt = useLatest(unlock);

  useExitOnBack();
  // Prompts once per lock. Android's PIN prompt backgrounds the app, so prompting on each return would loop.
  useEffect(() => {
    Keyboard.dismiss();
    showPrompt();
  }, [showPrompt]);

  return (
    <ScreenCover>
      <Page
        onBack={null}
        footer={<Button icon="lock-open-outline" label={t('accounts.lock.unlock')} onPress={showPrompt} />}
      >
        <BlankState
          icon="lock-outline"
          title={t('accounts.lock.title')}
          message={t('accounts.lock.message')}
        />
      </Page>
    </ScreenCover>
  );
}

function useHiddenPreview(lock: AppLock): void {
  const { deviceLock } = useServices();
  const isLockEnabled = useStore(lock.store, (state) => state.timeoutMinutes !== null);
  useEffect(() => {
    if (!isLockEnabled) return undefined;
    // Both calls reject only if the activity is already destroyed, when there is no window to change.
    deviceLock.setPreviewHidden(true).catch(() => undefined);
    return () => void deviceLock.setPreviewHidden(false).catch(() => undefined);
  }, [deviceLock, isLockEnabled]);
}

export function LockCover({ lock }: LockProps): ReactElement | null {
  const status = useStore(lock.store, (state) => state.status);
  useHiddenPreview(lock);
  if (status === 'unlocked') return null;
  if (status === 'locked') return <LockScreen lock={lock} />;
  return (
    <ScreenCover>
      <Page onBack={null}>
        <Column fill align="center" justify="center">
          <Brand />
        </Column>
      </Page>
    </ScreenCover>
  );
}
