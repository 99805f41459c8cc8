import { createContext, useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { useAnnouncement } from '@/src/hooks';
import { themedStyles } from '@/src/theme';

import { ThemeScope } from '../layout';
import type { Overlays } from './overlays';
import { Portal, PortalContext, PortalHost } from './portal';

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

/** Time for an Android dialog to gain window focus after `onShow`. */
const WINDOW_FOCUS_MS = 250;

/** Android ignores the keyboard request of an `autoFocus` field, which precedes its dialog's window focus. */
function retryKeyboardRequest(): void {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || Keyboard.isVisible()) return;
    input.blur();
    input.focus();
  }, WINDOW_FOCUS_MS);
}

/**
 * A modal over a dimmed screen, for as long as it is mounted.
 *
 * On iOS, nested overlays share the outermost native modal. Dismissing a view controller that is presenting
 * another dismisses only the presented one, so closing two together could leave an empty modal blocking touches.
 */
export function Overlay({ id, label, onDismiss, children }: OverlayProps): ReactElement | null {
  const styles = useStyles();
  const open = useOverlays((overlays) => overlays.open);
  const close = useOverlays((overlays) => overlays.close);
  const isShown = useOverlays(({ shown }) => shown.includes(id));
  const isCovered = useOverlays(({ shown }) => shown.at(-1) !== id);
  const hasScreenCover = useOverlays(({ cover }) => Boolean(cover));
  const portalStore = useContext(PortalContext);
  const sharesModal = Platform.OS === 'ios' && portalStore !== null;

  function dismissUnlessHidden(): void {
    if (!hasScreenCover) onDismiss();
  }

  useLayoutEffect(() => {
    // An open keyboard belongs to a field that is about to be covered.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    open(id);
    return () => close(id);
  }, [close, id, open]);
  useAnnouncement(sharesModal && isShown ? label : null);

  if (!isShown) return null;
  const layer = (
    <View
      collapsable={false}
      accessibilityElementsHidden={Platform.OS === 'ios' && isCovered}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </View>
  );

  if (sharesModal) {
    return (
      <Portal id={id} store={portalStore}>
        {layer}
      </Portal>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser, modals are siblings; on Android the covering one is a child of this.
      aria-hidden={Platform.OS === 'web' && isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onShow={Platform.OS === 'android' ? retryKeyboardRequest : undefined}
      onRequestClose={dismissUnlessHidden}
    >
      <ThemeScope style={styles.fill}>
        <CoverHost>
          <PortalHost>{layer}</PortalHost>
        </CoverHost>
      </ThemeScope>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim, outlineWidth: 0 },
}));
