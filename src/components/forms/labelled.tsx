import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks';
import { corner, size, space, themedStyles } from '@/src/theme';

import { AppText, useUnfoldOnError } from '../ui';

export interface FieldWords {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string | null;
}

/** A label above any control, and its hint or error below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldWords & { hideLabel?: boolean; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  useUnfoldOnError(error);
  useAnnouncement(error && t('common.labelledValue', { label, value: error }));
  return (
    <View style={styles.labelled}>
      {!hideLabel && (
        <AppText variant="label" tone="soft">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="label" tone="bad">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" tone="soft">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const BORDER = 2;

export const useFieldStyles = themedStyles(({ colors, lettering, direction }) => ({
  labelled: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    borderWidth: BORDER,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.card },
  faulty: { borderColor: colors.bad },
  locked: { borderColor: colors.hairline, backgroundColor: 'transparent' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * BORDER,
    paddingHorizontal: space[4] - BORDER,
    paddingVertical: space[2],
    fontFamily: lettering.body.fontFamily,
    fontSize: lettering.body.fontSize,
    color: colors.ink,
    // Unlike text, an input's alignment is mirrored on no platform.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  before: { marginStart: space[4] - BORDER, marginEnd: -space[2] },
  after: { marginEnd: space[4] - BORDER },
}));
