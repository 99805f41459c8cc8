import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, SelectField } from '@/src/components/forms';

import { ColumnsSheet } from './columns-sheet';
import type { ImportRequest } from './plan/plan-import';
import type { Summary } from './plan/summary';
import { ReviewPage } from './review/review-page';
import { AMOUNT_FIELDS, FIELDS, NAME_FIELDS, hasAny, type Field, type ImportKind } from './table/fields';
import { guessColumns } from './table/guess-columns';
import type { Table, Tables } from './table/table';

export interface OpenFile {
  name: string;
  tables: Tables;
}

interface FileReviewProps {
  kind: ImportKind;
  file: OpenFile;
  onSaved: (summary: Summary) => void;
  onBack: () => void;
}

export function FileReview({ kind, file: { name, tables }, ...events }: FileReviewProps): ReactElement {
  const { t } = useTranslation();
  const guess = (table: Table): ImportRequest => ({
    kind,
    table,
    columns: guessColumns(table, kind),
    answers: {},
  });
  const [request, setRequest] = useState(() => guess(tables[0]));
  const [choosing, setChoosing] = useState(false);
  const { columns, table } = request;
  const found = (FIELDS[kind] as readonly Field[]).filter(
    (field) => field !== 'id' && columns[field] !== undefined,
  );

  return (
    <>
      <ReviewPage
        title={t('transfer.import.title')}
        subtitle={name}
        request={request}
        onChange={setRequest}
        {...events}
      >
        {tables.length > 1 && (
          <SelectField
            label={t('transfer.import.sheet')}
            options={tables.map((each, value) => ({ value, label: each.name }))}
            value={tables.indexOf(table)}
            onChange={(index) => setRequest(guess(tables[index] ?? table))}
          />
        )}
        <PickerField
          label={t('transfer.import.columns')}
          icon="pencil-outline"
          text={found.map((field) => t(`transfer.field.${field}`)).join(', ')}
          hint={hasAny(columns, AMOUNT_FIELDS) ? undefined : t(`transfer.import.noColumn.${kind}`)}
          error={hasAny(columns, NAME_FIELDS) ? null : t('transfer.import.needsName')}
          onPress={() => setChoosing(true)}
        />
      </ReviewPage>
      {choosing && (
        <ColumnsSheet
          request={request}
          onClose={(chosen) => {
            setChoosing(false);
            if (chosen !== columns) setRequest({ ...request, columns: chosen });
          }}
        />
      )}
    </>
  );
}
