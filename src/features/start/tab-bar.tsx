import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Tappable } from '@/src/components/ui';
import { MAX_BAR_FONT_SCALE, corner, size, space, themedStyles } from '@/src/theme';

/** `name` is the route's file in app/(app)/(tabs). */
export const TABS = [
  { name: 'index', icon: 'home-variant' },
  { name: 'sales', icon: 'receipt-text' },
  { name: 'customers', icon: 'account-group' },
  { name: 'products', icon: 'tag' },
  { name: 'more', icon: 'dots-horizontal-circle' },
] as const;

interface TabProps {
  tab: (typeof TABS)[number];
  isCurrent: boolean;
  onPress: () => void;
}

function Tab({ tab: { name, icon }, isCurrent, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isCurrent ? 'brand' : 'soft';
  const label = t(`start.tabs.${name}`);
  return (
    <Tappable role="tab" aria-label={label} aria-selected={isCurrent} onPress={onPress} style={styles.tab}>
      <View collapsable={false} style={[styles.pill, isCurrent && styles.current]}>
        <Icon name={isCurrent ? icon : `${icon}-outline`} tone={tone} />
      </View>
      <AppText
        variant="caption"
        tone={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            isCurrent={tab.name === current}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { width: '100%', maxWidth: size.column, flexDirection: 'row', paddingHorizontal: space[1] },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: size.control, gap: 2, paddingVertical: space[2] },
  pill: {
    width: size.control,
    height: 30,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  current: { backgroundColor: colors.brandTint },
}));
