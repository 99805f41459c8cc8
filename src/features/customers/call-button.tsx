import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalisePhone } from '@/core/format/phone';
import { useToast } from '@/src/components/feedback';
import { IconButton } from '@/src/components/ui';
import { useBusiness } from '@/src/providers';
import { useServices } from '@/src/services';

import { digitsOf } from './customer-search';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { sharing } = useServices();
  const { country } = useBusiness();
  return (
    <IconButton
      icon="phone-outline"
      label={t('customers.ledger.call', { name })}
      onPress={() =>
        sharing.openLink(`tel:${normalisePhone(phone, country) ?? digitsOf(phone)}`).catch(toast.fail)
      }
    />
  );
}
