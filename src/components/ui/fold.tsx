import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/src/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface FoldProps {
  /** "More options" unless given. */
  label?: string;
  startOpen?: boolean;
  children: ReactNode;
}

const SetFoldOpen = createContext<((open: boolean) => void) | null>(null);

/** Opens the fold around a field when the field has an error, which would otherwise go unseen. */
export function useUnfoldOnError(error: string | null | undefined): void {
  const setOpen = useContext(SetFoldOpen);
  useEffect(() => {
    if (error) setOpen?.(true);
  }, [error, setOpen]);
}

/** Hides rare options. They stay mounted, so nothing typed in them is lost. */
export function Fold({ label, startOpen = false, children }: FoldProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(startOpen);
  return (
    <View>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <AppText variant="strong" tone="brand" style={styles.label}>
          {label ?? t('common.moreOptions')}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="brand" />
      </Tappable>
      <SetFoldOpen value={open ? null : setOpen}>
        <View style={open ? styles.open : styles.closed}>{children}</View>
      </SetFoldOpen>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space[1] },
  label: { flexShrink: 1 },
  open: { gap: space[4], paddingTop: space[2] },
  closed: { display: 'none' },
});
