import type { ReactElement } from 'react';

import { BlankState } from '@/src/components/feedback';
import { ProgressBar } from '@/src/components/ui';

interface ProgressStateProps {
  title: string;
  message?: string;
  value: number;
}

export function ProgressState({ title, message, value }: ProgressStateProps): ReactElement {
  return (
    <BlankState icon="file-table-outline" title={title} message={message}>
      <ProgressBar label={title} value={value} />
    </BlankState>
  );
}
