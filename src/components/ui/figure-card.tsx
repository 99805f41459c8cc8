import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, size, space, themedStyles } from '@/src/theme';

import { AmountText } from './amount-text';
import { AppText } from './app-text';
import { Icon } from './icon';
import { SplitRow } from './split-row';
import { Tappable } from './tappable';
import { getMaxFontScale } from './text-width';

interface Figure {
  label: string;
  amount: string;
  caption?: string;
  onPress?: () => void;
  /** Of the amount. */
  testID?: string;
}

interface FigureCardProps extends Figure {
  /** A second figure, on the darker band. */
  foot?: Figure;
  /** An `IconButton` with tone `onDark`, for the top corner. */
  action?: ReactNode;
}

export function FigureCard({
  label,
  amount,
  caption,
  onPress,
  testID,
  foot,
  action,
}: FigureCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Band onPress={onPress} style={styles.head}>
        <Tally />
        <AppText variant="label" tone="onDarkSoft" style={styles.label}>
          {label}
        </AppText>
        <AmountText variant="display" tone="onDark" align="start" testID={testID}>
          {amount}
        </AmountText>
        {caption ? <Caption text={caption} /> : null}
      </Band>
      {action ? <View style={styles.action}>{action}</View> : null}
      {foot && (
        <Band onPress={foot.onPress} style={styles.foot}>
          <SplitRow
            texts={{ label: foot.label, small: foot.caption }}
            value={
              <AmountText variant="heading" tone="onDark" testID={foot.testID}>
                {foot.amount}
              </AmountText>
            }
            style={styles.footBody}
          >
            <AppText variant="label" tone="onDark">
              {foot.label}
            </AppText>
            {foot.caption ? <Caption text={foot.caption} /> : null}
          </SplitRow>
          {foot.onPress && <Icon name="chevron-right" size={20} tone="onDarkSoft" />}
        </Band>
      )}
    </View>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" tone="onDarkSoft" maxFontSizeMultiplier={getMaxFontScale(text, 'small')}>
      {text}
    </AppText>
  );
}

const UPRIGHTS = [1, 2, 3, 4];

/** Five counted in chalk, as on a shop's slate. */
function Tally(): ReactElement {
  const styles = useStyles();
  return (
    <View needsOffscreenAlphaCompositing style={styles.tally}>
      {UPRIGHTS.map((stroke) => (
        <View key={stroke} style={styles.upright} />
      ))}
      <View style={styles.across} />
    </View>
  );
}

interface BandProps {
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Band({ onPress, ...rest }: BandProps): ReactElement {
  return onPress ? <Tappable onPress={onPress} {...rest} /> : <View {...rest} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: { borderRadius: corner.card, overflow: 'hidden', backgroundColor: colors.figure },
  head: { padding: space[5], gap: space[1] },
  label: { marginEnd: space[10] },
  action: { position: 'absolute', top: space[1], end: space[2] },
  foot: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: space[5],
    paddingVertical: space[3],
    backgroundColor: colors.figureFoot,
  },
  tally: {
    position: 'absolute',
    end: space[4],
    bottom: -space[3],
    paddingHorizontal: space[4],
    flexDirection: 'row',
    gap: 10,
    opacity: 0.25,
    transform: [{ rotate: '8deg' }],
  },
  upright: { width: 7, height: 76, borderRadius: corner.pill, backgroundColor: colors.tan },
  across: {
    position: 'absolute',
    top: space[8],
    start: 0,
    end: 0,
    height: 7,
    borderRadius: corner.pill,
    backgroundColor: colors.tan,
    transform: [{ rotate: '-28deg' }],
  },
  footBody: { flex: 1 },
}));
