import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, subtractMoney } from '@/core/decimal';
import { BlankState } from '@/src/components/feedback';
import {
  AppText,
  Card,
  FigureCard,
  Notice,
  RowGroup,
  SectionHeading,
  type Action,
} from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useFormat } from '@/src/i18n';

import { BreakdownRow } from './breakdown-row';
import type { Report } from './build-report';
import { LastSyncNotice, PartialHistoryNotice } from './completeness-notices';
import { FigureRows } from './figure-rows';
import {
  buildProfitBreakdown,
  buildProfitFigure,
  buildProfitNotes,
  buildUncostedWarning,
} from './report-figures';
import { SalesChart } from './sales-chart';
import { TopProducts } from './top-products';

interface SectionProps {
  report: Report;
}

/** Memoized, because the screen renders again for each progress update of a background refresh. */
export const ReportView = memo(function ReportView({ report }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { range, days, isPartial } = report;
  return (
    <>
      {isPartial && <PartialHistoryNotice />}
      {days.length === 0 && !isPartial && (
        <BlankState
          icon="chart-box-outline"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      )}
      {days.length > 0 && (
        <>
          <ReportHeadline report={report} />
          {range.from !== range.to && <SalesChart report={report} />}
          <ProfitSection report={report} />
          <TopProducts report={report} />
        </>
      )}
      <DebtSection report={report} />
      <LastSyncNotice />
    </>
  );
});

function ReportHeadline({ report }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sales, returns, saleCount, returnCount, marginPct, uncostedLineCount } = report;
  const profit = buildProfitFigure(report, { t, format });
  const margin = marginPct === null ? undefined : t('reports.margin', { rate: format.percent(marginPct) });
  return (
    <FigureCard
      label={returnCount > 0 ? t('reports.netSales') : t('reports.sales')}
      amount={format.money(subtractMoney(sales, returns))}
      caption={joinDetails([
        t('home.sales', { count: saleCount }),
        returnCount > 0 && t('reports.returnCount', { count: returnCount }),
      ])}
      testID="net-sales"
      foot={{
        label: profit.label,
        amount: profit.value,
        caption: uncostedLineCount > 0 ? t('reports.costsMissing') : margin,
        testID: 'gross-profit',
      }}
    />
  );
}

function ProfitSection({ report }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const uncosted = buildUncostedWarning(report, { t, format });
  return (
    <>
      <SectionHeading title={t('reports.profitHeading')} />
      <Card testID="profit-breakdown">
        <FigureRows figures={buildProfitBreakdown(report, { t, format })} />
        {uncosted && <Notice tone="caution" {...uncosted} />}
        {buildProfitNotes(report, { t, format }).map((note) => (
          <AppText key={note} variant="small" tone="soft">
            {note}
          </AppText>
        ))}
      </Card>
    </>
  );
}

function DebtSection({ report: { debt, creditGiven } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const collectAction: Action = { label: t('home.shortcut.collect'), onPress: () => router.push('/collect') };
  return (
    <>
      <SectionHeading
        title={t('reports.debt.heading')}
        action={debt.debtors > 0 ? collectAction : undefined}
      />
      <RowGroup>
        <BreakdownRow
          name={t('reports.debt.owedToday')}
          amount={format.money(debt.owed)}
          details={debt.debtors > 0 ? t('home.debtors', { count: debt.debtors }) : undefined}
        />
        {debt.credit !== NO_MONEY && (
          <BreakdownRow name={t('reports.debt.inCredit')} amount={format.money(debt.credit)} />
        )}
        {creditGiven !== NO_MONEY && (
          <BreakdownRow name={t('reports.debt.creditGiven')} amount={format.money(creditGiven)} />
        )}
      </RowGroup>
    </>
  );
}
