import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, type Action } from '@/src/components/ui';
import { useBooksState, useBusiness } from '@/src/providers';

import { twinFinder, type Twin, type TwinFinder } from './directory';

export function useTwinFinder(): TwinFinder {
  const customers = useBooksState((state) => state.customers);
  const { country } = useBusiness();
  return useMemo(() => twinFinder(customers.all(), country), [customers, country]);
}

interface TwinNoticeProps {
  twin: Twin;
  /** Goes on with the customer who is already there. */
  action: Action;
}

export function TwinNotice({ twin: { customer, by }, action }: TwinNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      title={t(`customers.twin.${by}`, { name: customer.name })}
      message={customer.deleted ? t('customers.twin.deleted') : t('customers.twin.advice')}
      action={action}
    />
  );
}

interface SaveCustomerButtonProps extends Pick<Action, 'onPress'> {
  twin: Twin | null;
}

export function SaveCustomerButton({ twin, onPress }: SaveCustomerButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant={twin ? 'secondary' : 'primary'}
      label={twin ? t('customers.twin.saveAnyway') : t('customers.save')}
      onPress={onPress}
    />
  );
}
