import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSale } from '@/core/collections';
import { RoleGate } from '@/src/features/premium';

import { MissingFact } from '../missing-fact';
import type { FactParams } from '../routes';
import { useFact } from '../use-fact';
import { ReturnForm } from './return-form';

export function ReturnScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams<FactParams>();
  const live = useFact(id, date);
  const { fact, customer, isRefused } = live;
  return (
    <RoleGate right="return" title={t('documents.return.title')}>
      {fact && isSale(fact) && !isRefused ? (
        <ReturnForm sale={fact} customer={customer} />
      ) : (
        <MissingFact live={live} />
      )}
    </RoleGate>
  );
}
