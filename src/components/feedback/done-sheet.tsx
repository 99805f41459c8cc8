import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/src/services';

import { Column } from '../layout';
import { AmountText, AppText, IconDisc } from '../ui';
import { Sheet, type SheetProps } from './sheet';

interface DoneSheetProps extends Pick<
  SheetProps,
  'visible' | 'onClose' | 'title' | 'children' | 'footer' | 'error'
> {
  amount?: string;
  message?: string;
}

/** Says that something is saved, with a buzz for a seller who is looking at the customer. */
export function DoneSheet({
  visible = true,
  amount,
  message,
  children,
  ...sheet
}: DoneSheetProps): ReactElement {
  const { phone } = useServices();

  useEffect(() => {
    if (visible) phone.haptic('success');
  }, [phone, visible]);

  return (
    <Sheet {...sheet} visible={visible} titleHidden>
      <Column align="center">
        <IconDisc name="check-bold" size={72} tone="good" />
      </Column>
      <Column gap={1}>
        <AppText role="heading" variant={amount ? 'heading' : 'title'} align="center">
          {sheet.title}
        </AppText>
        {amount ? (
          <AmountText variant="display" align="center">
            {amount}
          </AmountText>
        ) : null}
        {message ? (
          <AppText tone="soft" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Sheet>
  );
}
