import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoneSheet } from '@/src/components/feedback';
import { Button } from '@/src/components/ui';
import { RoleGate } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';

import { ChooseFile } from './choose-file';
import { FileReview, type OpenFile } from './file-review';
import type { Summary } from './plan/summary';
import type { ImportKind } from './table/fields';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ImportKind>(params.kind === 'products' ? 'products' : 'customers');
  const [file, setFile] = useState<OpenFile | null>(null);
  const [result, setResult] = useState<string | null>(null);

  function finish({ groups: { add, update, skip } }: Summary): void {
    const [added, updated, skipped] = [add, update, skip].map(({ length }) => format.count(length));
    setResult(t('transfer.import.result', { added, updated, skipped }));
    setFile(null);
  }

  return (
    <RoleGate right={kind === 'products' ? 'catalog' : 'sell'} title={t('transfer.import.title')}>
      {file ? (
        <FileReview kind={kind} file={file} onSaved={finish} onBack={() => setFile(null)} />
      ) : (
        <ChooseFile kind={kind} onKind={setKind} onOpen={setFile} />
      )}
      {result && (
        <DoneSheet
          visible
          title={t('transfer.import.done')}
          message={result}
          onClose={() => setResult(null)}
          footer={
            <>
              <Button
                label={t(`transfer.import.see.${kind}`)}
                onPress={() => {
                  setResult(null);
                  router.dismissTo(`/${kind}`);
                }}
              />
              <Button variant="quiet" label={t('transfer.import.another')} onPress={() => setResult(null)} />
            </>
          }
        />
      )}
    </RoleGate>
  );
}
