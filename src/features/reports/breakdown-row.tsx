import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/src/components/layout';
import { AmountText, AppText, Badge, Icon, SplitRow, Tappable } from '@/src/components/ui';
import { size, space, themedStyles } from '@/src/theme';

interface BreakdownRowProps {
  name: string;
  amount: string;
  details?: string;
  warning?: string;
  onPress?: () => void;
}

/** Unlike the subtitle of a `ListRow`, `details` has the full width and is never truncated, so it can hold amounts. */
export function BreakdownRow({ name, amount, details, warning, onPress }: BreakdownRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Row gap={2}>
        <SplitRow texts={{ strong: name }} value={<AmountText>{amount}</AmountText>} style={styles.body}>
          <AppText variant="strong" numberOfLines={3}>
            {name}
          </AppText>
        </SplitRow>
        {onPress && <Icon name="chevron-right" size={20} tone="soft" />}
      </Row>
      {details ? (
        <AppText variant="small" tone="soft">
          {details}
        </AppText>
      ) : null}
      {warning ? <Badge tone="caution" label={warning} /> : null}
    </>
  );

  return onPress ? (
    <Tappable style={styles.row} pressedStyle={styles.pressed} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: size.control,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space[4],
    paddingVertical: space[3],
  },
  pressed: { backgroundColor: colors.field },
  body: { flex: 1 },
}));
