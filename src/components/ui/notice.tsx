import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks';
import { corner, space, useTheme, type Mood } from '@/src/theme';

import { AppText } from './app-text';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Mood;
  icon?: IconName;
  action?: Action;
}

const ICONS: Record<Mood, IconName> = {
  soft: 'information-outline',
  brand: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
};

export function Notice({
  message,
  title,
  tone = 'brand',
  icon = ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isError = tone === 'bad';
  useAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.body}>
        <View style={styles.words}>
          {title ? (
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="small">{message}</AppText>
        </View>
        {action && (
          <Button
            {...action}
            variant="quiet"
            compact
            style={[styles.action, { backgroundColor: colors.card }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
    borderRadius: corner.control,
  },
  body: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space[2],
  },
  // A short action stays beside the words; a long one drops below them.
  words: { flexGrow: 1, flexBasis: '64%', alignSelf: 'flex-start', gap: 2 },
  action: { maxWidth: '100%' },
});
