import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, type Decimal } from '@/core/decimal';
import { debtTotals } from '@/core/ledger';
import { FigureCard, IconButton } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useFormat } from '@/src/i18n';
import { useBooksState, useHistory, useMe, useToday } from '@/src/providers';

const MASK = '••••';
const UNKNOWN = '–';

interface HomeFiguresProps {
  hidden: boolean;
  onToggle: () => void;
}

export function HomeFigures({ hidden, onToggle }: HomeFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const me = useMe();
  // The same scope as the day summary that this card opens.
  const cashierUid = me.role === 'cashier' ? me.uid : null;
  const { data: sales } = useHistory(
    (history) => history.getDaySales(today, cashierUid),
    [today, cashierUid],
  );
  const customers = useBooksState((state) => state.customers);
  const { owed, debtors, credit } = useMemo(() => debtTotals(customers.all()), [customers]);
  const formatAmount = (amount: Decimal): string => (hidden ? MASK : format.money(amount));

  const salesDetails = sales
    ? [
        cashierUid && t('day.onePerson', { name: me.name ?? me.email }),
        sales.count > 0 ? t('home.sales', { count: sales.count }) : t('home.noSalesToday'),
        sales.returned === NO_MONEY ? null : t('home.returned', { amount: formatAmount(sales.returned) }),
      ]
    : [UNKNOWN];
  const debtDetails = [
    debtors > 0 ? t('home.debtors', { count: debtors }) : null,
    credit === NO_MONEY ? null : t('home.inCredit', { amount: formatAmount(credit) }),
  ];

  return (
    <FigureCard
      label={t('home.todaysSales')}
      amount={sales ? formatAmount(sales.sold) : UNKNOWN}
      caption={joinDetails(salesDetails)}
      testID="sales-today"
      onPress={() => router.navigate('/day')}
      action={
        <IconButton
          tone="onDark"
          icon={hidden ? 'eye-off-outline' : 'eye-outline'}
          label={hidden ? t('home.showAmounts') : t('home.hideAmounts')}
          onPress={onToggle}
        />
      }
      foot={{
        label: t('home.owedToYou'),
        amount: formatAmount(owed),
        caption: debtDetails.filter(Boolean).join('\n'),
        testID: 'owed-total',
        onPress: () => router.navigate('/collect'),
      }}
    />
  );
}
