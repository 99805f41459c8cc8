import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isListed } from '@/core/ledger';
import type { Customer } from '@/core/records';
import { Sheet, useConfirm, useToast } from '@/src/components/feedback';
import { AppText, Button, ButtonRow, Card, Notice } from '@/src/components/ui';
import { ChannelButtons } from '@/src/features/reminders/channel-buttons';
import { useOpenMessage, type MessageChannel } from '@/src/features/reminders/use-open-message';
import { translatorFor, useFormat } from '@/src/i18n';
import { useBooksState, useBusiness } from '@/src/providers';
import { useServices } from '@/src/services';

import { useStatementLink } from './use-statement-link';

interface StatementLinkSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function StatementLinkSheet({ customer, onClose }: StatementLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const openMessage = useOpenMessage();
  const { url, error, createLink, revokeLink } = useStatementLink(customer);
  const { isOffline, hasPendingWrites } = useBooksState(({ sync, waiting }) => ({
    isOffline: sync.trouble?.code === 'unreachable',
    hasPendingWrites: waiting > 0,
  }));

  function shareLink(channel: MessageChannel): Promise<boolean> {
    const values = { name: customer.name, shop: business.name, url };
    return openMessage(
      customer.phone,
      channel,
      translatorFor(business.language)('collect.link.message', values),
    );
  }

  if (!isListed(customer)) {
    return (
      <Sheet title={t('collect.link.title')} subtitle={customer.name} onClose={onClose}>
        <Notice tone="caution" message={t('collect.link.deleted')} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('collect.link.title')}
      subtitle={customer.name}
      onClose={onClose}
      error={error}
      footer={
        url ? (
          <ChannelButtons onPress={shareLink} />
        ) : (
          <Button icon="link-variant-plus" label={t('collect.link.create')} onPress={createLink} />
        )
      }
    >
      {isOffline && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={url ? t('collect.link.offlineActive') : t('collect.link.offlineCreate')}
        />
      )}
      {url && hasPendingWrites ? (
        <Notice tone="soft" icon="clock-outline" message={t('collect.link.pending')} />
      ) : null}
      {url ? <ActiveLink url={url} onRevoke={revokeLink} /> : <AppText>{t('collect.link.about')}</AppText>}
    </Sheet>
  );
}

interface ActiveLinkProps {
  url: string;
  onRevoke: () => Promise<void>;
}

function ActiveLink({ url, onRevoke }: ActiveLinkProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const { phone, sharing } = useServices();

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('collect.link.revokeTitle'),
      message: t('collect.link.revokeMessage'),
      confirmLabel: t('collect.link.revokeConfirm'),
      danger: true,
    });
    if (isConfirmed) await onRevoke();
  }

  return (
    <>
      <Card>
        <AppText variant="strong" tone="brand" numberOfLines={1} testID="statement-url">
          {format.leftToRight(url)}
        </AppText>
        <AppText variant="small" tone="soft">
          {t('collect.link.active')}
        </AppText>
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => phone.copy(url).then(() => toast.show(t('common.copied')), toast.fail)}
          />
          <Button
            compact
            variant="secondary"
            icon="open-in-new"
            label={t('collect.link.open')}
            onPress={() => sharing.openLink(url).catch(toast.fail)}
          />
        </ButtonRow>
      </Card>
      <Button
        variant="danger"
        icon="link-variant-off"
        label={t('collect.link.revoke')}
        onPress={confirmRevoke}
      />
    </>
  );
}
