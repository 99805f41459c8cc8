import type { ReactElement } from 'react';

import type { Tone } from '@/src/theme';

import { AmountText } from './amount-text';
import { AppText } from './app-text';
import { SplitRow } from './split-row';

interface ValueRowProps {
  label: string;
  /** Words, which may wrap. */
  value?: string;
  /** Figures, which shrink instead. */
  amount?: string;
  /** For a total. */
  strong?: boolean;
  tone?: Tone;
  testID?: string;
}

export function ValueRow({ label, value, amount, strong, tone, testID }: ValueRowProps): ReactElement {
  const labelVariant = strong ? 'strong' : 'body';
  const content =
    amount === undefined ? (
      <AppText variant="strong" tone={tone} align="end">
        {value}
      </AppText>
    ) : (
      <AmountText variant={strong ? 'title' : 'strong'} tone={tone}>
        {amount}
      </AmountText>
    );
  return (
    <SplitRow accessible testID={testID} texts={{ [labelVariant]: label }} value={content}>
      <AppText variant={labelVariant} tone={strong ? 'ink' : 'soft'}>
        {label}
      </AppText>
    </SplitRow>
  );
}
