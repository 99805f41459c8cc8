import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY } from '@/core/decimal';
import { entryTitle } from '@/core/format/ledger-wording';
import { Labelled } from '@/src/components/forms';
import { ListRow, RowGroup } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import type { PaymentPlan } from './payment-plan';

export function PlanCard({ debts, others, credit }: PaymentPlan): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Labelled label={t('payments.plan.title')}>
      <RowGroup testID="payment-plan">
        {debts.map(({ entry, amount }) => (
          <ListRow
            key={entry.id}
            title={entryTitle(entry, t, format)}
            subtitle={format.day(entry.date)}
            amount={format.money(amount)}
            subAmount={
              entry.open === NO_MONEY
                ? t('payments.plan.cleared')
                : t('payments.plan.left', { amount: format.money(entry.open) })
            }
            captionTone={entry.open === NO_MONEY ? 'good' : 'soft'}
          />
        ))}
        {others.count > 0 && (
          <ListRow
            title={t('payments.plan.others', { count: others.count })}
            amount={format.money(others.amount)}
          />
        )}
        {credit !== NO_MONEY && (
          <ListRow
            title={t('payments.plan.credit')}
            amount={format.money(credit)}
            caption={t('common.inCredit')}
            tone="good"
          />
        )}
      </RowGroup>
    </Labelled>
  );
}
