import { useEffect, useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { problemOf } from '@/core/errors';
import { problemText } from '@/src/i18n';
import { corner, lift, size, space, themedStyles } from '@/src/theme';

import { AppText, Icon, Tappable, type Action } from '../ui';
import { useOverlays } from './overlay';

interface Toaster {
  show: (message: string, action?: Action) => void;
  /** Takes a sentence, or whatever was thrown. */
  fail: (reason: unknown, action?: Action) => void;
}

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

export function useToast(): Toaster {
  const setToast = useOverlays((overlays) => overlays.setToast);
  return useMemo(
    () => ({
      show: (message, action) => setToast({ message, action }),
      fail: (reason, action) =>
        setToast({
          message: typeof reason === 'string' ? reason : problemText(problemOf(reason)),
          failed: true,
          action,
        }),
    }),
    [setToast],
  );
}

/** Announces and dismisses the toast. It is separate from `ToastBanner`, which remounts in each topmost sheet. */
export function ToastTimer(): null {
  const toast = useOverlays((overlays) => overlays.toast);
  const setToast = useOverlays((overlays) => overlays.setToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.failed || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [setToast, toast]);

  return null;
}

/** At the top, where it covers neither the main action nor the keyboard. Taps pass through to the header. */
export function ToastBanner(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useOverlays((overlays) => overlays.toast);
  const setToast = useOverlays((overlays) => overlays.setToast);

  if (!toast) return null;
  const { message, failed, action } = toast;

  function act(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <View style={[styles.place, action ? styles.withAction : styles.passThrough, { top: top + space[2] }]}>
      <View role={failed ? 'alert' : 'status'} style={styles.toast}>
        <Icon name={failed ? 'alert-circle' : 'check-circle'} size={20} tone="onDarkSoft" />
        <AppText variant="label" tone="onDark" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Tappable onPress={act} style={styles.action}>
            <AppText variant="label" tone="onDarkSoft" style={styles.underlined}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: { position: 'absolute', start: size.margin, end: size.margin, alignItems: 'center' },
  passThrough: { pointerEvents: 'none' },
  withAction: { pointerEvents: 'box-none' },
  toast: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: space[4],
    borderRadius: corner.card,
    backgroundColor: colors.slate,
    ...lift.floating,
  },
  message: { flexShrink: 1, paddingVertical: space[3] },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
