import { createContext, useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { themedStyles } from '@/src/theme';

import { ThemeScope } from '../layout';
import type { Overlays } from './overlays';

export const OverlaysContext = createContext<StoreApi<Overlays> | null>(null);

export function useOverlays<T>(select: (overlays: Overlays) => T): T {
  const store = useContext(OverlaysContext);
  if (!store) throw new Error('Sheets, dialogs and toasts need a UiProvider above them');
  return useStore(store, select);
}

interface OverlayProps {
  id: string;
  label: string;
  /** Android's back button, Escape, or a tap outside. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal over a dimmed screen, clear of the keyboard, for as long as it is mounted. */
export function Overlay({ id, label, onDismiss, children }: OverlayProps): ReactElement | null {
  const styles = useStyles();
  const open = useOverlays((overlays) => overlays.open);
  const close = useOverlays((overlays) => overlays.close);
  const isShown = useOverlays(({ shown }) => shown.includes(id));
  const isCovered = useOverlays(({ shown }) => shown.at(-1) !== id);

  useLayoutEffect(() => {
    open(id);
    return () => close(id);
  }, [close, id, open]);

  if (!isShown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser, modals are siblings; on a phone the covering one is a child of this.
      aria-hidden={Platform.OS === 'web' && isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ThemeScope style={styles.fill} onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim, outlineWidth: 0 },
}));
