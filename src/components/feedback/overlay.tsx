import { createContext, useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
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

/** Hides `children` under the current `ScreenCover` without unmounting them. Each native window needs one. */
export function CoverHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const cover = useOverlays((overlays) => overlays.cover);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={Boolean(cover)}
        style={[styles.fill, cover ? styles.hidden : null]}
      >
        {children}
      </View>
      {cover ? <View style={StyleSheet.absoluteFill}>{cover}</View> : null}
    </>
  );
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
  const hasScreenCover = useOverlays(({ cover }) => Boolean(cover));

  function dismissUnlessHidden(): void {
    if (!hasScreenCover) onDismiss();
  }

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
      onRequestClose={dismissUnlessHidden}
    >
      <ThemeScope style={styles.fill} onAccessibilityEscape={dismissUnlessHidden}>
        <CoverHost>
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
        </CoverHost>
      </ThemeScope>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim, outlineWidth: 0 },
}));
