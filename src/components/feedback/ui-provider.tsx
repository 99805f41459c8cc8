import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ThemeScope } from '../layout';
import { ConfirmDialog } from './confirm';
import { CoverHost, OverlaysContext, useOverlays } from './overlay';
import { ROOT_ID, createOverlays, hostOf } from './overlays';
import { ToastBanner, ToastTimer } from './toast';

const HANDOVER_MS = Platform.OS === 'ios' ? 150 : 0;

/** Gives the app its theme, direction, dialogs and toasts. It goes inside the locale and safe-area providers. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays] = useState(() => createOverlays(HANDOVER_MS));
  return (
    <OverlaysContext value={overlays}>
      <ToastTimer />
      <ThemeScope style={styles.fill}>
        <CoverHost>
          {children}
          <MessageHost id={ROOT_ID} />
        </CoverHost>
      </ThemeScope>
    </OverlaysContext>
  );
}

export function MessageHost({ id }: { id: string }): ReactElement | null {
  const isTopmost = useOverlays((overlays) => hostOf(overlays) === id);
  return isTopmost ? (
    <>
      <ToastBanner />
      <ConfirmDialog />
    </>
  ) : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
