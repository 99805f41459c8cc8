import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf, type Problem } from '@/core/errors';
import { LoadingState, Sheet } from '@/src/components/feedback';
import { Column, Page, Row } from '@/src/components/layout';
import {
  AppText,
  Button,
  Card,
  Icon,
  MenuRow,
  Notice,
  PillTabs,
  RowGroup,
  type IconName,
} from '@/src/components/ui';
import { problemText, useFormat } from '@/src/i18n';
import { useMay } from '@/src/providers';
import { useServices } from '@/src/services';
import type { PickedFile } from '@/src/services/pickers';

import type { OpenFile } from './file-review';
import { getEncodingSamples, type Encoding } from './file/decode-text';
import { readSheets } from './file/read-file';
import { IMPORT_LIMITS, MOST_FILE_BYTES } from './file/sheet';
import { SheetPicture } from './sheet-picture';
import { giveWay } from './slices';
import type { ImportKind } from './table/fields';
import { findTables } from './table/table';

interface ChooseFileProps {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
  onOpen: (file: OpenFile) => void;
}

const KINDS: readonly ImportKind[] = ['customers', 'products'];

export function ChooseFile({ kind, onKind, onOpen }: ChooseFileProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { filePicker } = useServices();
  const hasCatalog = useMay('catalog');
  const maySetBalances = useMay('void');
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState<{ problem: Problem; file?: PickedFile } | null>(null);
  const oldFile = failure?.problem.code === 'file_not_utf8' ? failure.file : undefined;

  async function open(file: PickedFile, encoding?: Encoding): Promise<void> {
    setFailure(null);
    setReading(true);
    await giveWay();
    try {
      onOpen({ name: file.name, tables: await findTables(await readSheets(file.bytes, encoding), kind) });
    } catch (error) {
      setFailure({ problem: problemOf(error), file });
    }
    setReading(false);
  }

  const choose = (): Promise<unknown> =>
    filePicker.pick(MOST_FILE_BYTES).then(
      (file) => file && open(file),
      (error: unknown) => setFailure({ problem: problemOf(error) }),
    );

  if (reading) {
    return (
      <Page title={t('transfer.import.title')}>
        <LoadingState label={t('transfer.import.reading')} />
      </Page>
    );
  }

  const promises: [IconName, string][] = [
    ['eye-check-outline', t('transfer.import.anyOrder')],
    ['shield-check-outline', t('transfer.import.neverTwice')],
    [
      'file-table-outline',
      t('transfer.import.limits', { ...IMPORT_LIMITS, rows: format.count(IMPORT_LIMITS.rows) }),
    ],
  ];

  return (
    <Page
      title={t('transfer.import.title')}
      error={failure && !oldFile ? problemText(failure.problem, t) : null}
      footer={<Button icon="folder-open-outline" label={t('transfer.import.choose')} onPress={choose} />}
    >
      {hasCatalog && (
        <PillTabs
          label={t('transfer.import.what')}
          options={KINDS.map((value) => ({ value, label: t(`transfer.kind.${value}`) }))}
          value={kind}
          onChange={onKind}
        />
      )}
      {kind === 'customers' && !maySetBalances && (
        <Notice tone="caution" message={t('transfer.import.withheld.customers')} />
      )}
      <Card>
        <SheetPicture kind={kind} />
        <AppText variant="strong">{t(`transfer.import.about.${kind}`)}</AppText>
      </Card>
      {promises.map(([icon, text]) => (
        <Row key={icon} align="flex-start">
          <Icon name={icon} size={20} tone="brand" />
          <Column fill>
            <AppText tone="soft">{text}</AppText>
          </Column>
        </Row>
      ))}
      {oldFile && (
        <Sheet
          title={t('transfer.import.whichText')}
          subtitle={t('errors.file_not_utf8')}
          onClose={() => setFailure(null)}
        >
          <RowGroup>
            {getEncodingSamples(oldFile.bytes).map(({ encoding, sample }) => (
              <MenuRow
                key={encoding}
                icon="translate"
                title={sample}
                onPress={() => void open(oldFile, encoding)}
              />
            ))}
          </RowGroup>
          <Notice tone="soft" message={t('transfer.import.neitherText')} />
        </Sheet>
      )}
    </Page>
  );
}
