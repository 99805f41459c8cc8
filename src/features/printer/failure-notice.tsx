import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problem, type Problem } from '@/core/errors';
import { Notice, type Action } from '@/src/components/ui';
import { problemText, type Translate } from '@/src/i18n';
import { useServices } from '@/src/services';

interface FailureNoticeProps {
  failure: Problem;
  /** Defaults to opening the system settings if the permission is denied. */
  action?: Action;
}

export const UNREACHABLE = problem('printer_unreachable');

function getFailureMessage(failure: Problem, t: Translate): string {
  switch (failure.code) {
    case 'bluetooth_denied':
    case 'bluetooth_off':
    case 'printer_unsupported':
    case 'not_saved':
      return problemText(failure, t);
    default:
      return t('printer.checkPrinter');
  }
}

export function FailureNotice({ failure, action }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { phone } = useServices();
  const settingsAction = { label: t('scanner.openSettings'), onPress: () => phone.openSettings() };
  return (
    <Notice
      tone="bad"
      icon="printer-off-outline"
      title={problemText(UNREACHABLE, t)}
      message={getFailureMessage(failure, t)}
      action={action ?? (failure.code === 'bluetooth_denied' ? settingsAction : undefined)}
    />
  );
}
