import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { TextField } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Button } from '@/src/components/ui';
import type { ImportRequest } from '@/src/features/import/plan/plan-import';
import type { Summary } from '@/src/features/import/plan/summary';
import { ReviewPage } from '@/src/features/import/review/review-page';
import { useFormat } from '@/src/i18n';
import { useBusiness } from '@/src/providers';

import { readPastedList } from './pasted-list';

interface PasteListProps {
  text: string;
  onChange: (text: string) => void;
  onSaved: (summary: Summary) => void;
  onBack: () => void;
}

export function PasteList({ text, onChange, onSaved, onBack }: PasteListProps): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const { country } = useBusiness();
  const toast = useToast();
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const title = t('transfer.notebook.paste');
  const check = (): Promise<void> =>
    readPastedList(text, { usualMark: decimalMark, country }).then(setRequest, toast.fail);

  if (request)
    return (
      <ReviewPage
        title={title}
        request={request}
        onChange={setRequest}
        onSaved={onSaved}
        onBack={() => setRequest(null)}
      />
    );
  return (
    <Page
      title={title}
      onBack={onBack}
      footer={<Button label={t('transfer.notebook.check')} disabled={text.trim() === ''} onPress={check} />}
    >
      <TextField
        label={t('transfer.notebook.list')}
        hint={t('transfer.notebook.listHint')}
        placeholder={t('transfer.notebook.listExample')}
        content="name"
        multiline
        numberOfLines={10}
        autoFocus
        value={text}
        onChange={onChange}
      />
    </Page>
  );
}
