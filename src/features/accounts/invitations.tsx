import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/core/protocol';
import { useToast } from '@/src/components/feedback';
import { Column, Row } from '@/src/components/layout';
import { AppText, Avatar, Button, Card, MenuRow, RowGroup } from '@/src/components/ui';
import { useAccount, useApi } from '@/src/providers';

import { joinShop } from './sign-in-calls';

/** An owner often invites with the new member standing beside them. */
const POLL_MS = 5_000;

function InvitationCard({ id, businessName: shop }: Invitation): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  return (
    <Card>
      <Row>
        <Avatar name={shop} size={48} square />
        <Column gap={0} fill>
          <AppText variant="heading" numberOfLines={3}>
            {shop}
          </AppText>
          <AppText variant="small" tone="soft">
            {t('accounts.join.invited')}
          </AppText>
        </Column>
      </Row>
      <Button
        label={t('accounts.join.action')}
        aria-label={t('accounts.join.named', { shop })}
        onPress={() => joinShop(api, { invitationId: id }).catch(toast.fail)}
      />
    </Card>
  );
}

/** The shops that have invited this account, and the way to join one by its mailed code. */
export function Invitations(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invitations = useAccount()?.invitations ?? [];
  useQuery({
    queryKey: ['invitations'],
    queryFn: () => api.reloadAccount().then(() => null),
    refetchInterval: POLL_MS,
  });

  return (
    <Column aria-live="polite">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} {...invitation} />
      ))}
      <RowGroup>
        <MenuRow
          icon="account-group-outline"
          title={t('accounts.join.withCode')}
          subtitle={t('accounts.join.forStaff')}
          onPress={() => router.push('/join')}
        />
      </RowGroup>
    </Column>
  );
}
