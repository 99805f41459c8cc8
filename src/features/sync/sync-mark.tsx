import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, ListRow, Notice, type ListRowProps } from '@/src/components/ui';
import type { Mark } from '@/src/data/state';
import { problemText } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

interface MarkProps {
  recordId: string;
}

export function openBackup(): void {
  router.navigate('/backup');
}

/** Undefined once the server has the record as it is shown. */
export function useMark(recordId: string): Mark | undefined {
  return useBooksState(({ markOf }) => markOf(recordId));
}

export function SyncBadge({ recordId }: MarkProps): ReactElement | null {
  const { t } = useTranslation();
  const mark = useMark(recordId);
  if (!mark) return null;
  return mark === 'pending' ? (
    <Badge tone="caution" icon="clock-outline" label={t('common.pending')} />
  ) : (
    <Badge tone="bad" icon="alert-circle-outline" label={t('common.refused')} />
  );
}

/** A list's row for a record. A refused one gives its reason in place of its subtitle. */
export function MarkedRow({ recordId, ...row }: MarkProps & ListRowProps): ReactElement {
  const { t } = useTranslation();
  const mark = useMark(recordId);
  if (!mark) return <ListRow {...row} />;

  const refused = mark !== 'pending' && {
    subtitle: problemText(mark.refusal, t),
    action: (
      <IconButton icon="cloud-alert-outline" tone="bad" label={t('sync.review')} onPress={openBackup} />
    ),
  };
  const badges = (
    <>
      {row.badges}
      <SyncBadge recordId={recordId} />
    </>
  );
  return <ListRow {...row} {...refused} badges={badges} />;
}

/** For the top of a record's own screen. */
export function SyncNotice({ recordId }: MarkProps): ReactElement | null {
  const { t } = useTranslation();
  const mark = useMark(recordId);
  if (!mark || mark === 'pending') return <SyncBadge recordId={recordId} />;
  return (
    <Notice
      tone="bad"
      title={t('common.refused')}
      message={problemText(mark.refusal, t)}
      action={{ label: t('sync.review'), onPress: openBackup }}
    />
  );
}
