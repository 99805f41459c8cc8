import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALL_DAYS } from '@/core/dates';
import { Sheet } from '@/src/components/feedback';
import { Labelled, PeriodChips, SearchBox, type Period } from '@/src/components/forms';
import { Button, Chip, ChipRow, ChoiceChips, IconButton } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useToday } from '@/src/providers';

import { STATUS_FILTERS, type SalesFilter } from './sales-filter';

export interface SalesChoice extends SalesFilter {
  period: Period;
}

export const EVERY_SALE: SalesChoice = {
  search: '',
  type: null,
  status: null,
  period: { preset: 'allTime', range: ALL_DAYS },
};

interface SalesFiltersProps {
  value: SalesChoice;
  onChange: (choice: SalesChoice) => void;
}

const TYPES = ['receipt', 'invoice', 'credit_note'] as const;
const PRESETS = ['allTime', 'today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth'] as const;

export const SalesFilters = memo(function SalesFilters({ value, onChange }: SalesFiltersProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const { preset, range } = value.period;
  const set = (change: Partial<SalesChoice>): void => onChange({ ...value, ...change });
  const all = { value: null, label: t('common.all') };
  const types = TYPES.map((type) => ({ value: type, label: t(`common.documentType.${type}`) }));
  const statuses = STATUS_FILTERS.map((status) => ({
    value: status,
    label: status === 'overdue' ? t('common.overdue') : t(`common.status.${status}`),
  }));

  return (
    <>
      <SearchBox
        label={t('documents.list.search')}
        value={value.search}
        onChange={(search) => set({ search })}
        action={
          <IconButton
            icon="tune-variant"
            tone="brand"
            label={t('documents.list.filter')}
            onPress={() => setOpen(true)}
          />
        }
      />
      <ChoiceChips
        scroll
        label={t('documents.list.status')}
        options={[all, ...statuses]}
        value={value.status}
        onChange={(status) => set({ status })}
      />
      {(preset !== 'allTime' || value.type !== null) && (
        <ChipRow>
          {preset !== 'allTime' && (
            <Applied
              label={preset === 'custom' ? format.range(range) : t(`common.period.${preset}`)}
              onRemove={() => set({ period: EVERY_SALE.period })}
            />
          )}
          {value.type && (
            <Applied label={t(`common.documentType.${value.type}`)} onRemove={() => set({ type: null })} />
          )}
        </ChipRow>
      )}
      <Sheet
        visible={isOpen}
        title={t('documents.list.filter')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
      >
        <Labelled label={t('common.period.label')}>
          <PeriodChips
            scroll={false}
            today={today}
            presets={PRESETS}
            value={value.period}
            onChange={(period) => set({ period })}
          />
        </Labelled>
        <Labelled label={t('documents.list.type')}>
          <ChoiceChips
            label={t('documents.list.type')}
            options={[all, ...types]}
            value={value.type}
            onChange={(type) => set({ type })}
          />
        </Labelled>
      </Sheet>
    </>
  );
});

function Applied({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      selected
      icon="close"
      label={label}
      aria-label={t('documents.list.removeFilter', { name: label })}
      onPress={onRemove}
    />
  );
}
