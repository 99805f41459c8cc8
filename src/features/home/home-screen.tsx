import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/src/components/layout';
import { Button, ButtonRow } from '@/src/components/ui';
import { StoredPicture } from '@/src/features/pictures';
import { ExpiryNotice } from '@/src/features/premium';
import { DueReminders } from '@/src/features/reminders/due-reminders';
import { SyncChip } from '@/src/features/sync';
import { useLargeText } from '@/src/hooks';
import { useBusiness, useClock, useDraft } from '@/src/providers';

import { FirstStepsCard } from './first-steps-card';
import { partOfDay } from './greeting';
import { HomeFigures } from './home-figures';
import { LowStockRow, RefusedNotice } from './home-notices';
import { HomeShortcuts } from './home-shortcuts';
import { RecentDocuments } from './recent-documents';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, logoUrl } = useBusiness();
  const isLargeText = useLargeText();
  const greeting = useClock((now) => partOfDay(new Date(now).getHours()));
  const { draft: choices, setDraft: choose } = useDraft('home', () => ({
    hideAmounts: false,
    hideSteps: false,
  }));

  return (
    <Page
      tab
      title={t(`home.greeting.${greeting}`)}
      subtitle={name}
      leading={!isLargeText && <StoredPicture name={name} url={logoUrl} size={44} />}
      actions={
        <View style={styles.chip}>
          <SyncChip />
        </View>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="hand-coin-outline"
            label={t('home.recordPayment')}
            onPress={() => router.navigate('/pay')}
          />
          <Button icon="plus" label={t('home.newSale')} onPress={() => router.navigate('/sell')} />
        </ButtonRow>
      }
    >
      <RefusedNotice />
      {/* No figure shows until it is known whether figures are hidden. */}
      {choices && (
        <>
          <HomeFigures
            hidden={choices.hideAmounts}
            onToggle={() => choose({ ...choices, hideAmounts: !choices.hideAmounts })}
          />
          <HomeShortcuts />
          <ExpiryNotice onRenew={() => router.push('/shop')} />
          <LowStockRow />
          <DueReminders hideAmounts={choices.hideAmounts} />
          {!choices.hideSteps && <FirstStepsCard onDismiss={() => choose({ ...choices, hideSteps: true })} />}
          <RecentDocuments hideAmounts={choices.hideAmounts} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '38%' },
});
