import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { normalisePhone } from '@/core/format/phone';
import type { Customer } from '@/core/records';
import { Column, Row } from '@/src/components/layout';
import { AppText, Button, ButtonRow, Notice } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { buildReminderMessage } from '@/src/features/reminders/reminder-message';
import type { MessageChannel } from '@/src/features/reminders/use-open-message';
import { useSendReminder } from '@/src/features/reminders/use-send-reminder';
import { useFormat } from '@/src/i18n';
import { useBusiness, useToday } from '@/src/providers';
import { MAX_BAR_FONT_SCALE, space } from '@/src/theme';

import type { Debtor } from './debtors';
import { formatAge } from './format-age';
import { findNextDebtor } from './next-debtor';

/** The messaging app takes a moment to appear, and a second tap meanwhile would remind the following debtor. */
const COOLDOWN_MS = 800;

interface NextDebtorBarProps {
  debtors: readonly Debtor[];
}

/** Offers `debtors` one at a time. Progress comes from `remindedAt`, so it survives a restart of the app. */
export function NextDebtorBar({ debtors }: NextDebtorBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const today = useToday();
  const sendReminder = useSendReminder();
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());
  const [status, setStatus] = useState<'idle' | 'opening' | 'cooldown'>('idle');

  useEffect(() => {
    if (status !== 'cooldown') return undefined;
    const timer = setTimeout(() => setStatus('idle'), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const candidates = useMemo(
    () => debtors.filter(({ customer }) => !skippedIds.has(customer.id)),
    [debtors, skippedIds],
  );
  const next = findNextDebtor(candidates, today, business.timeZone);

  if (!next) {
    const skippedCount = debtors.length - candidates.length;
    if (!findNextDebtor(debtors, today, business.timeZone))
      return <Notice tone="good" message={t('collect.next.done')} />;
    return (
      <Notice
        message={t('collect.next.skipped', { count: skippedCount })}
        action={{ label: t('collect.next.restart'), onPress: () => setSkippedIds(new Set()) }}
      />
    );
  }

  const { customer, daysLate } = next;
  const isBusy = status !== 'idle';

  async function openReminder(channel: MessageChannel): Promise<void> {
    setStatus('opening');
    const isOpened = await sendReminder(customer, channel, buildReminderMessage(business, customer));
    setStatus(isOpened ? 'cooldown' : 'idle');
  }

  return (
    <>
      <Column gap={0}>
        <Row gap={1} style={styles.inset}>
          <Column fill gap={0} aria-live="polite" testID="next-debtor">
            <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="strong" numberOfLines={1}>
              {t('collect.next.name', { name: customer.name })}
            </AppText>
            <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="small" tone="soft">
              {joinDetails([format.money(customer.balance), formatAge(daysLate, t)])}
            </AppText>
          </Column>
          <Button
            compact
            variant="quiet"
            label={t('collect.next.skip')}
            onPress={() => setSkippedIds(new Set(skippedIds).add(customer.id))}
          />
        </Row>
        {normalisePhone(customer.phone ?? '', business.country) === null && (
          <PhoneWarning customer={customer} />
        )}
      </Column>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="message-text-outline"
          label={t('reminders.compose.sms')}
          disabled={isBusy}
          onPress={() => openReminder('sms')}
        />
        <Button
          icon="whatsapp"
          label={t('reminders.compose.whatsApp')}
          disabled={isBusy}
          onPress={() => openReminder('whatsApp')}
        />
      </ButtonRow>
    </>
  );
}

function PhoneWarning({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={1} style={styles.inset}>
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="small" tone="caution" style={styles.fill}>
        {customer.phone ? t('collect.next.badPhone') : t('collect.next.noPhone')}
      </AppText>
      <Button
        compact
        variant="quiet"
        label={customer.phone ? t('collect.next.editPhone') : t('collect.next.addPhone')}
        style={styles.action}
        onPress={() => router.push(`/customers/edit?id=${customer.id}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { paddingStart: space[3] },
  fill: { flex: 1 },
  action: { maxWidth: '45%' },
});
