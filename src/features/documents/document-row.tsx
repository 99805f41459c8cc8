import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/core/dates';
import { negated } from '@/core/decimal';
import type { DocumentEntry } from '@/core/entries';
import { joinDetails } from '@/src/features/paper/paper';
import { MarkedRow, useMark } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';

import { STATUS_MOODS, daysOverdue, isRefusedSale } from './document-state';
import { documentRoute } from './routes';

interface DocumentRowProps {
  entry: DocumentEntry;
  today: Day;
  /** For a list that already names the day. Otherwise only today's rows give the time. */
  underItsDay?: boolean;
  hideAmount?: boolean;
}

export function DocumentRow({ entry, today, underItsDay, hideAmount }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isRefused = isRefusedSale(useMark(entry.id));
  const { kind, status, total, currency } = entry;
  const when =
    underItsDay || entry.date === today ? format.time(entry.createdAt) : format.shortDay(entry.date);

  let standing = { caption: t(`common.status.${status}`), captionTone: STATUS_MOODS[status] };
  if (daysOverdue(entry, today) > 0) standing = { caption: t('common.overdue'), captionTone: 'bad' };
  if (kind === 'credit_note' && !entry.voided)
    standing = { caption: t('documents.returned'), captionTone: 'brand' };

  return (
    <MarkedRow
      recordId={entry.id}
      title={entry.customerName ?? t('common.walkIn')}
      subtitle={joinDetails([format.leftToRight(entry.number), when])}
      amount={
        hideAmount ? undefined : format.money(kind === 'credit_note' ? negated(total) : total, currency)
      }
      struck={isRefused || status === 'voided'}
      {...(!isRefused && standing)}
      onPress={() => router.push(documentRoute(entry))}
    />
  );
}
