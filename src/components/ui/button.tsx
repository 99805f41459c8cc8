import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { useSingleFlight } from '@/src/hooks';
import { corner, size, space, themedStyles, useTheme } from '@/src/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { getMaxFontScale } from './text-width';

const TONES = { primary: 'onBrand', secondary: 'ink', quiet: 'brand', danger: 'bad' } as const;

/** Below this width at font scale 1, buttons in a row give up their icons to stay on one line. */
const CRAMPED_BELOW = 360;
const Cramped = createContext(false);

export interface Action {
  label: string;
  /** While a promise returned from here is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact,
  busy,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [press, running] = useSingleFlight(busy ? undefined : onPress);
  const isCramped = useContext(Cramped);
  const isBusy = busy || running;
  const tone = TONES[variant];
  const labelVariant = compact ? 'label' : 'strong';

  return (
    <Tappable
      aria-label={label}
      {...rest}
      aria-busy={isBusy}
      onPress={press}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      <View style={[styles.face, isBusy && styles.unseen]}>
        {icon && !isCramped && <Icon name={icon} size={20} tone={tone} />}
        <AppText
          variant={labelVariant}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={getMaxFontScale(label, labelVariant)}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} style={styles.spinner} />}
    </Tappable>
  );
}

/** Buttons side by side, which stack when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Cramped value={width / fontScale < CRAMPED_BELOW}>
      <View style={styles.row}>
        {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
      </View>
    </Cramped>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    justifyContent: 'center',
    paddingHorizontal: space[3],
    paddingVertical: space[2],
    borderRadius: corner.control,
  },
  compact: { minHeight: size.target, paddingHorizontal: space[4], borderRadius: corner.card },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.chip },
  quiet: { minHeight: size.target },
  danger: { backgroundColor: colors.badTint },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space[2] },
  label: { flexShrink: 1 },
  unseen: { opacity: 0 },
  spinner: { position: 'absolute', alignSelf: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
  cell: { flexGrow: 1, minWidth: '25%', maxWidth: '100%' },
}));
