import { memo, Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, lift, space, themedStyles } from '@/src/theme';

import { Tappable } from './tappable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? <Tappable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

/** A card of rows, edge to edge, with a line between them. */
export function RowGroup({ children, style, testID }: Omit<CardProps, 'onPress'>): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export const Divider = memo(function Divider({ inset }: { inset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
});

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    ...lift.resting,
  },
  padded: { padding: space[4], gap: space[3] },
  clipped: { overflow: 'hidden' },
  line: { height: 1, backgroundColor: colors.hairline },
  inset: { marginHorizontal: space[4] },
}));
