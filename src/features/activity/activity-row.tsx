import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity } from '@/core/records';
import { AppText, Icon, IconDisc, Tappable, type IconName } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';
import { size, space, themedStyles } from '@/src/theme';

import { getActivityRoute, getActivitySubject } from './activity-route';
import { translateActivity } from './translate-activity';

const SUBJECT_ICONS: Record<string, IconName> = {
  sale: 'receipt-text-outline',
  return: 'keyboard-return',
  document: 'cancel',
  payment: 'cash',
  adjustment: 'scale-balance',
  stock: 'package-variant-closed',
  customer: 'account-outline',
  product: 'tag-outline',
  category: 'shape-outline',
  supplier: 'truck-outline',
};

/** Actions that take money or a record out of the books. */
const DESTRUCTIVE_ACTION = /\.(void|delete|write_off|refund)$/;

interface ActivityRowProps {
  activity: Activity;
  actorName?: string;
}

/** Not a `ListRow`, which would truncate the sentence. */
export function ActivityRow({ activity, actorName }: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const route = useBooksState(({ products }) => getActivityRoute(activity, products));
  const { summary, warnings } = translateActivity(activity, t, format);

  const content = (
    <>
      <IconDisc
        name={SUBJECT_ICONS[getActivitySubject(activity)] ?? 'history'}
        size={36}
        tone={DESTRUCTIVE_ACTION.test(activity.action) ? 'bad' : 'brand'}
      />
      <View style={styles.text}>
        <AppText>{summary}</AppText>
        {warnings.map((warning) => (
          <AppText key={warning} variant="small" tone="caution">
            {warning}
          </AppText>
        ))}
        <AppText variant="small" tone="soft">
          {joinDetails([actorName, format.time(activity.at)])}
        </AppText>
      </View>
    </>
  );

  if (!route) {
    return (
      <View testID="activity-row" style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      testID="activity-row"
      onPress={() => router.push(route)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
      <Icon name="chevron-right" size={20} tone="soft" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
  },
  pressed: { backgroundColor: colors.field },
  text: { flex: 1, gap: 2 },
}));
