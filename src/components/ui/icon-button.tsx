import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useSingleFlight } from '@/src/hooks';
import {
  MAX_BAR_FONT_SCALE,
  corner,
  size,
  space,
  themedStyles,
  useTheme,
  type Mood,
  type Tone,
} from '@/src/theme';

import { AppText } from './app-text';
import type { Action } from './button';
import { Icon, IconDisc } from './icon';
import { Tappable } from './tappable';

interface IconButtonProps extends Required<Action> {
  variant?: 'plain' | 'tinted' | 'primary';
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'primary' ? 'onBrand' : 'ink',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [press, running] = useSingleFlight(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={running}
      disabled={disabled}
      onPress={press}
      style={[styles.round, variant !== 'plain' && styles[variant]]}
      pressedStyle={styles.pressed}
    >
      {running ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} size={24} tone={tone} />
      )}
    </Tappable>
  );
}

interface ShortcutProps extends Required<Action> {
  tone?: Mood;
  disabled?: boolean;
}

/** A disc with its name under it. Several share a row equally. */
export function Shortcut({ icon, label, onPress, tone, disabled }: ShortcutProps): ReactElement {
  const styles = useStyles();
  const [press, running] = useSingleFlight(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={running}
      disabled={disabled}
      onPress={press}
      style={[styles.shortcut, running && styles.pressed]}
    >
      <IconDisc name={icon} size={size.control} tone={tone} />
      <AppText
        variant="caption"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  tinted: { backgroundColor: colors.chip },
  primary: { backgroundColor: colors.brand },
  pressed: { opacity: 0.5 },
  shortcut: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: space[2], minWidth: size.control },
  name: { alignSelf: 'stretch' },
}));
