import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, corner, space, useTheme, type Mood } from '@/src/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BadgeProps {
  label: string;
  tone?: Mood;
  icon?: IconName;
  maxFontSizeMultiplier?: number;
}

export function Badge({
  label,
  tone = 'soft',
  icon,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText
          variant="caption"
          tone={tone}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[1],
    paddingHorizontal: space[2],
    paddingVertical: 2,
    borderRadius: corner.small,
  },
  label: { flexShrink: 1 },
});
