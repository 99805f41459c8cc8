import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** In place of dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button to screen readers, which shows that it is pressed or disabled. */
export function Tappable({
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
