import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/components/feedback';
import { SelectField } from '@/src/components/forms';
import { Button, Fold } from '@/src/components/ui';

import type { ImportRequest } from './plan/plan-import';
import { FIELDS, withColumn, type Columns, type Field } from './table/fields';
import { sampleOf } from './table/guess-columns';

interface ColumnsSheetProps {
  request: ImportRequest;
  onClose: (columns: Columns) => void;
}

const ALWAYS_SHOWN: readonly Field[] = ['name', 'phone', 'balance', 'price', 'barcode'];
const SAMPLED_ROWS = 200;
const LONGEST_SAMPLE = 80;

export function ColumnsSheet({ request, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { kind, table } = request;
  const [columns, setColumns] = useState(request.columns);
  const options = useMemo(() => {
    const top = { ...table, rows: table.rows.slice(0, SAMPLED_ROWS) };
    return table.headers.map((header, value) => ({
      value,
      label: header || t('transfer.import.column', { number: value + 1 }),
      detail: sampleOf(top, value, 3).join(' · ').slice(0, LONGEST_SAMPLE),
    }));
  }, [table, t]);

  const fields: readonly Field[] = FIELDS[kind];
  const isShown = (field: Field): boolean =>
    ALWAYS_SHOWN.includes(field) || request.columns[field] !== undefined;
  const close = (): void => onClose(columns);
  const chooser = (field: Field): ReactElement => (
    <SelectField
      key={field}
      label={t(`transfer.field.${field}`)}
      placeholder={t('transfer.import.notInFile')}
      hint={options[columns[field] ?? -1]?.detail}
      options={options}
      value={columns[field] ?? null}
      onChange={(column) => setColumns(withColumn(columns, field, column))}
      onClear={() => setColumns(withColumn(columns, field, undefined))}
    />
  );

  return (
    <Sheet
      title={t('transfer.import.columns')}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      {fields.filter(isShown).map(chooser)}
      <Fold>{fields.filter((field) => !isShown(field)).map(chooser)}</Fold>
    </Sheet>
  );
}
