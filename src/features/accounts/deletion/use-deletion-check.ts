import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { useAccount, useBooksKeeper } from '@/src/providers';
import { useServices } from '@/src/services';

import { eraseDeletedBooks } from './deletion-check';

/** Runs `eraseDeletedBooks` at launch and when the account or business changes. A failure waits for the next run. */
export function useDeletionCheck(): void {
  const { t } = useTranslation();
  const account = useAccount();
  const keeper = useBooksKeeper();
  const toast = useToast();
  const { storage } = useServices();

  const { mutate: runCheck } = useMutation({
    // Mutations with the same scope run serially.
    scope: { id: 'deletion-check' },
    mutationFn: () => eraseDeletedBooks(keeper, storage),
    onSuccess(status) {
      const currentAccount = keeper.api.session.getState().account;
      // A user who is signed in could mistake another account's deletion for their own.
      if (!status || currentAccount?.businessId || (status.accountDeleted && currentAccount)) return;
      // Sign-in would otherwise say that unsent work is kept.
      keeper.api.session.setState({ ended: null });
      toast.show(status.accountDeleted ? t('accounts.deletion.done') : t('accounts.deletion.shopDeleted'));
    },
  });

  useEffect(() => runCheck(), [runCheck, account?.uid, account?.businessId]);
}
