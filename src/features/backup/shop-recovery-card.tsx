import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { AppText, Button, Card } from '@/src/components/ui';
import { findRecoverableShop } from '@/src/data/shop-recovery';
import { readBooksOwners } from '@/src/features/accounts/deletion/deletion-check';
import { useBooksKeeper } from '@/src/providers';
import { useServices } from '@/src/services';

/** Shown to an account with no business when this phone still has the shop that it set up. */
export function ShopRecoveryCard({ email }: { email: string }): ReactElement | null {
  const { t } = useTranslation();
  const keeper = useBooksKeeper();
  const services = useServices();
  const toast = useToast();
  const { data: shop } = useQuery({
    queryKey: ['recoverable-shop', email],
    queryFn: async () => findRecoverableShop(services, email, await readBooksOwners(services.storage)),
  });
  if (!shop) return null;

  return (
    <Card>
      <AppText variant="heading">{t('backup.recovery.title', { shop: shop.name })}</AppText>
      <AppText tone="soft">{t('backup.recovery.message')}</AppText>
      <Button
        label={t('backup.recovery.action')}
        onPress={() => keeper.recoverShop(shop).catch(toast.fail)}
      />
    </Card>
  );
}
