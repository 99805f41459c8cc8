import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/src/components/feedback';
import type { RefusedWrite } from '@/src/data/state';
import { useProblemText } from '@/src/i18n';
import { useBooks } from '@/src/providers';

interface BackupActions {
  backUp: () => Promise<void>;
  retry: (refused: readonly RefusedWrite[]) => Promise<void>;
  /** Asks first. `loss` says what will be gone. */
  discard: (refused: readonly RefusedWrite[], loss: string) => Promise<void>;
}

const idsOf = (refused: readonly RefusedWrite[]): string[] => refused.map(({ write }) => write.id);

/** None of these throws: each says how it went in a toast. */
export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const toast = useToast();
  const confirm = useConfirm();
  const books = useBooks();

  async function send(retried: ReadonlySet<string>): Promise<void> {
    await books.sync();
    const { sync, refused } = books.store.getState();
    const again = refused.find(({ write }) => retried.has(write.id));
    if (again) toast.fail(t('backup.refusedAgain', { reason: problemText(again.refusal) }));
    else if (sync.trouble) toast.fail(problemText(sync.trouble));
    else toast.show(refused.length > 0 ? t('backup.doneButRefused') : t('sync.status.backedUp'));
  }

  return {
    backUp: () => send(new Set()),
    retry: (refused) => books.retry(idsOf(refused)).then(() => send(new Set(idsOf(refused))), toast.fail),
    async discard(refused, loss) {
      const isConfirmed = await confirm({
        title: t('backup.discard.title', { count: refused.length }),
        message: loss,
        confirmLabel: t('backup.discard.confirm'),
        danger: true,
      });
      if (!isConfirmed) return;
      await books.discard(idsOf(refused)).then(() => toast.show(t('backup.discard.done')), toast.fail);
    },
  };
}
