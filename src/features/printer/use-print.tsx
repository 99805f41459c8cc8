import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf, type Problem } from '@/core/errors';
import { useToast } from '@/src/components/feedback';
import { Button } from '@/src/components/ui';
import type { Paper } from '@/src/features/paper/paper';
import { useSendPaper } from '@/src/features/paper/use-send-paper';
import { usePremiumGuard } from '@/src/features/premium';
import { useSingleFlight } from '@/src/hooks';
import { problemText } from '@/src/i18n';
import { useFocus } from '@/src/providers/focus';

import { FailureNotice, UNREACHABLE } from './failure-notice';
import { PairingSheet } from './pairing-sheet';
import { usePrinter } from './printer-provider';

interface PrintOptions {
  /** Opens the caller's share sheet. Omitted where the ways to share are already on screen. */
  onShare?: () => void;
  /** Runs before the Shop opens: a sheet that contains the button closes itself here. */
  onLeave?: () => void;
}

interface PrintElements {
  printButton: ReactElement;
  /** The failure notice, the Premium prompt and the pairing sheet. Render it next to the button. */
  printFeedback: ReactElement;
}

/** The Print action for any paper. `paper` is null while it loads. */
export function usePrint(paper: Paper | null, { onShare, onLeave }: PrintOptions): PrintElements {
  const { t } = useTranslation();
  const printer = usePrinter();
  const toast = useToast();
  const send = useSendPaper();
  const focus = useFocus();
  const { guard, prompt } = usePremiumGuard('printer', onLeave);
  const [isPairing, setPairing] = useState(false);
  const [failure, setFailure] = useState<Problem | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const isVisible = (): boolean => isMounted.current && focus.isOnTop();

  /** The user may be in the next sale: a toast does not block it, and the system share sheet opens over it. */
  function showFailureToast(failedPaper: Paper): void {
    toast.fail(problemText(UNREACHABLE), {
      label: t('common.share'),
      onPress: () => send.pdf(failedPaper).catch(toast.fail),
    });
  }

  const [startJob, isPrinting] = useSingleFlight(async () => {
    if (!paper) return;
    setFailure(null);
    try {
      const result = await printer.printPaper(paper);
      if (result === 'sent' && isVisible()) toast.show(t('printer.sent'));
    } catch (error) {
      if (isVisible()) setFailure(problemOf(error));
      else showFailureToast(paper);
    }
  });

  function handlePress(): void {
    if (printer.store.getState().settings.device) startJob();
    else setPairing(true);
  }

  function handlePaired(): void {
    setPairing(false);
    startJob();
  }

  function handleShare(): void {
    setPairing(false);
    setFailure(null);
    onShare?.();
  }

  return {
    printButton: (
      <Button
        variant="secondary"
        icon="printer-outline"
        label={t('common.print')}
        busy={isPrinting}
        onPress={guard(handlePress)}
      />
    ),
    printFeedback: (
      <>
        {failure && (
          <FailureNotice
            failure={failure}
            action={onShare && { label: t('common.share'), onPress: handleShare }}
          />
        )}
        {isPairing && (
          <PairingSheet
            onPaired={handlePaired}
            onShare={onShare && handleShare}
            onClose={() => setPairing(false)}
          />
        )}
        {prompt}
      </>
    ),
  };
}
