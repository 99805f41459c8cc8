import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Column, Row } from '@/src/components/layout';
import { AppText, IconDisc, Notice, type IconName } from '@/src/components/ui';
import { usePremium } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';
import { useAccount, useBooksKeeper, useBooksState } from '@/src/providers';

function EffectRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <IconDisc name={icon} size={36} tone="soft" />
      <Column fill>
        <AppText>{text}</AppText>
      </Column>
    </Row>
  );
}

function OwnerEffects({ shop }: { shop: string }): ReactElement {
  const { t } = useTranslation();
  const premium = usePremium();
  const members = useBooksState((state) => state.members).all();
  const staffCount = members.filter(({ role, uid, deleted }) => role !== 'owner' && uid && !deleted).length;
  return (
    <>
      <EffectRow icon="storefront-outline" text={t('accounts.deletion.shop', { shop })} />
      {staffCount > 0 && (
        <EffectRow icon="account-group-outline" text={t('accounts.deletion.staff', { count: staffCount })} />
      )}
      {premium.active && <EffectRow icon="crown-outline" text={t('accounts.deletion.subscription')} />}
    </>
  );
}

function ShopEffects({ isOwner }: { isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  // Undefined for staff who were locked out before their first pull.
  const shop = useBooksState(({ business }) => business?.name);
  const unsentCount = useBooksState(({ waiting, refused }) => waiting + refused.length);
  return (
    <>
      {shop !== undefined && isOwner && <OwnerEffects shop={shop} />}
      {shop !== undefined && !isOwner && (
        <EffectRow icon="notebook-outline" text={t('accounts.deletion.entriesKept', { shop })} />
      )}
      {unsentCount > 0 && (
        <Notice tone="caution" message={t('accounts.deletion.unsent', { count: unsentCount })} />
      )}
    </>
  );
}

/** Lists what deleting the signed-in account removes and keeps. */
export function DeletionEffects(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const hasOpenBooks = useStore(useBooksKeeper().store, ({ books }) => books !== null);
  if (!account) return null;
  return (
    <>
      <EffectRow
        icon="account-outline"
        text={t('accounts.deletion.account', { email: format.leftToRight(account.email) })}
      />
      {hasOpenBooks && <ShopEffects isOwner={account.role === 'owner'} />}
    </>
  );
}
