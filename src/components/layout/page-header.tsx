import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, size, space } from '@/src/theme';

import { AppText, IconButton } from '../ui';
import { goBack } from './go-back';

export interface PageHeaderProps {
  title?: string;
  subtitle?: string | null;
  /** Before the title, such as the shop's logo. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** A tab's own screen: a larger title, no way back, and the tab bar below it. */
  tab?: boolean;
  /** Null for a screen that cannot be left backwards. */
  onBack?: (() => void) | null;
}

export function PageHeader({
  title,
  subtitle,
  leading,
  actions,
  tab,
  onBack = tab ? null : goBack,
}: PageHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  if (!title && !onBack && !actions) return null;
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => void onBack()} />}
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.words}>
        {title ? (
          <AppText
            role="heading"
            variant={onBack || leading ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="small" tone="soft" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.target + space[4],
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[1],
    paddingStart: size.margin,
    paddingEnd: size.margin,
    paddingVertical: space[2],
  },
  withBack: { paddingStart: space[2], paddingEnd: space[3] },
  leading: { marginEnd: space[2] },
  words: { flex: 1 },
});
