import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui';
import type { Paper } from '@/src/features/paper/paper';
import { ShareSheet } from '@/src/features/paper/share-sheet';
import type { Stationery } from '@/src/features/paper/stationery';
import { useStationery } from '@/src/features/paper/use-stationery';

interface ShareButtonProps {
  /** Called on press, so that a later sync cannot change the paper being shared. Undefined disables the button. */
  buildPaper: ((stationery: Stationery) => Paper) | undefined;
}

export function ShareButton({ buildPaper }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const stationery = useStationery();
  const [paper, setPaper] = useState<Paper>();
  return (
    <>
      <Button
        icon="share-variant-outline"
        label={t('common.share')}
        disabled={!buildPaper}
        onPress={() => setPaper(buildPaper?.(stationery))}
      />
      {paper && <ShareSheet paper={paper} onClose={() => setPaper(undefined)} />}
    </>
  );
}
