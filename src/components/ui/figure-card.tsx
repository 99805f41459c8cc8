import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, size, space, themedStyles } from '@/src/theme';

import { AmountText } from './amount-text';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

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
        <AppText variant="label" tone="onDarkSoft" style={styles.label}>
          {label}
        </AppText>
        <AmountText variant="display" tone="onDark" align="start" testID={testID}>
          {amount}
        </AmountText>
        {caption ? (
          <AppText variant="small" tone="onDarkSoft">
            {caption}
          </AppText>
        ) : null}
      </Band>
      {action ? <View style={styles.action}>{action}</View> : null}
      {foot && (
        <Band onPress={foot.onPress} style={styles.foot}>
          <View style={styles.footWords}>
            <AppText variant="label" tone="onDark">
              {foot.label}
            </AppText>
            {foot.caption ? (
              <AppText variant="small" tone="onDarkSoft">
                {foot.caption}
              </AppText>
            ) : null}
          </View>
          <AmountText variant="heading" tone="onDark" testID={foot.testID}>
            {foot.amount}
          </AmountText>
          {foot.onPress && <Icon name="chevron-right" size={20} tone="onDarkSoft" />}
        </Band>
      )}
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
  footWords: { flex: 1, minWidth: '35%' },
}));
