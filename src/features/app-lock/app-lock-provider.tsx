import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { LoadingState } from '@/src/components/feedback';
import { ServicesContext, useServices } from '@/src/services';

import { AppLock } from './app-lock';
import { LockCover } from './lock-cover';
import { trackServices } from './track-services';

const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const lock = use(AppLockContext);
  if (!lock) throw new Error('useAppLock must be called inside AppLockProvider');
  return lock;
}

/** Covers `children` while the app is locked. They stay mounted, so drafts and open sheets are kept. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [lock, setLock] = useState<AppLock | null>(null);
  const trackedServices = useMemo(() => lock && trackServices(services, lock), [services, lock]);

  useEffect(() => void AppLock.load(services).then(setLock), [services]);
  useEffect(() => {
    // iOS is `inactive` in the app switcher, where the books must be hidden too.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') lock?.handleForeground();
      else lock?.handleBackground();
    });
    return () => subscription.remove();
  }, [lock]);

  if (!lock) return <LoadingState />;
  return (
    <AppLockContext value={lock}>
      <LockCover lock={lock} />
      <ServicesContext value={trackedServices}>{children}</ServicesContext>
    </AppLockContext>
  );
}
