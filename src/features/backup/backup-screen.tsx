import { useState, type ReactElement } from 'react';

import type { Problem } from '@/core/errors';
import type { Write } from '@/core/writes';
import { ItemList, Page } from '@/src/components/layout';
import {
  AppText,
  Button,
  ButtonRow,
  Icon,
  IconDisc,
  ListRow,
  PillTabs,
  SectionHeading,
} from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { useProblemText } from '@/src/i18n';
import { useAccount, useBooks, useBooksState, useHistory } from '@/src/providers';

import { BackupStatus } from './backup-status';
import { RefusedSheet } from './refused-sheet';
import { useBackupActions } from './use-backup-actions';
import { useWording } from './use-wording';
import { summaryOf } from './write-summary';

const LISTS = ['refused', 'waiting'] as const;
type List = (typeof LISTS)[number];

interface Unsent {
  write: Write;
  refusal?: Problem;
}

export function BackupScreen(): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const problemText = useProblemText();
  const books = useBooks();
  const email = useAccount()?.email;
  const { backUp, retry, discard } = useBackupActions();
  const { refused, waiting } = useBooksState((state) => ({ refused: state.refused, waiting: state.waiting }));
  const queue = useHistory(
    async () =>
      books
        .waitingWrites()
        .map((write): Unsent => ({ write }))
        .reverse(),
    [waiting],
  );
  const [chosen, setChosen] = useState<List>('refused');
  const [openId, setOpenId] = useState<string | null>(null);

  const counts = { refused: refused.length, waiting };
  const lists = LISTS.filter((name) => counts[name] > 0);
  const list = lists.includes(chosen) ? chosen : lists[0];
  const nameOf = (name: List): string => t(`backup.list.${name}`, { number: format.count(counts[name]) });
  const opened = refused.find(({ write }) => write.id === openId);

  function renderRow({ write, refusal }: Unsent): ReactElement {
    const { icon, kind, subject, amount } = summaryOf(write, wording);
    return (
      <ListRow
        title={subject ?? kind}
        subtitle={joinDetails([subject && kind, refusal ? problemText(refusal) : format.dateTime(write.at)])}
        leading={<IconDisc name={icon} size={36} tone={refusal ? 'bad' : 'caution'} />}
        amount={amount}
        trailing={refusal && <Icon name="chevron-right" size={20} tone="soft" />}
        onPress={refusal && (() => setOpenId(write.id))}
      />
    );
  }

  const header = (
    <>
      <BackupStatus />
      {list && lists.length === 1 && <SectionHeading title={nameOf(list)} />}
      {list && lists.length > 1 && (
        <PillTabs
          label={t('backup.title')}
          options={lists.map((value) => ({ value, label: nameOf(value) }))}
          value={list}
          onChange={setChosen}
        />
      )}
      {!list && <AppText tone="soft">{t('backup.allSent', { email })}</AppText>}
      {list === 'refused' && <AppText tone="soft">{t('backup.refusedHint')}</AppText>}
      {list === 'refused' && refused.length > 1 && (
        <ButtonRow>
          <Button
            compact
            variant="danger"
            label={t('backup.discard.all')}
            onPress={() => discard(refused, t('backup.discard.everything'))}
          />
          <Button compact variant="secondary" label={t('backup.retryAll')} onPress={() => retry(refused)} />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Page
      title={t('backup.title')}
      scroll={false}
      footer={<Button icon="cloud-upload-outline" label={t('backup.now')} onPress={backUp} />}
    >
      <ItemList<Unsent>
        testID="unsent"
        items={list === 'refused' ? refused : (queue.data ?? [])}
        keyOf={({ write }) => write.id}
        renderItem={renderRow}
        header={header}
        resetKey={list}
      />
      {opened && <RefusedSheet refused={opened} onClose={() => setOpenId(null)} />}
    </Page>
  );
}
