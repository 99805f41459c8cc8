import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { problemOf } from '@/core/errors';
import { problemText } from '@/src/i18n';
import { size, space, useTheme, type Mood } from '@/src/theme';

import { AppText, Button, IconDisc, type Action, type IconName } from '../ui';

interface BlankStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Mood;
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

export function BlankState({ icon, title, message, tone, action, children }: BlankStateProps): ReactElement {
  return (
    <View style={styles.centre}>
      <IconDisc name={icon} size={72} tone={tone} />
      <View style={styles.block}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="soft" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action || children ? (
        <View style={styles.block}>
          {action && <Button {...action} variant="secondary" />}
          {children}
        </View>
      ) : null}
    </View>
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <BlankState icon="magnify" title={t('common.noMatches.title')} message={t('common.noMatches.message')} />
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.centre}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <AppText tone="soft" align="center">
        {label ?? t('common.loading')}
      </AppText>
    </View>
  );
}

interface FailedStateProps {
  /** Whatever was thrown. */
  error: unknown;
  onRetry: () => unknown;
}

export function FailedState({ error, onRetry }: FailedStateProps): ReactElement {
  const { t } = useTranslation();
  const problem = problemOf(error);
  const isOffline = problem.code === 'unreachable';
  return (
    <BlankState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'caution' : 'bad'}
      title={t('common.loadFailed')}
      message={problemText(problem, t)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[4],
    paddingHorizontal: size.margin,
    paddingVertical: space[8],
  },
  block: { width: '100%', maxWidth: 300, gap: space[2] },
});
