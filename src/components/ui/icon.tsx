import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, useTheme, type Mood, type Tone } from '@/src/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

const DIRECTIONAL =
  /^(arrow|chevron)-.*(left|right)|^(send|login|logout|undo|redo|reply|open-in-new|keyboard-return)/;

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'ink' }: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
});

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Mood;
}

export function IconDisc({ name, size = 40, tone = 'brand' }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
