import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { later, type Day, type DayRange } from '@/core/dates';
import { useFormat } from '@/src/i18n';

import { Sheet } from '../feedback';
import { Button, ChoiceChips, type Choice } from '../ui';
import { DateField } from './date-field';
import { periodOf, type Period, type PeriodPreset } from './periods';

interface PeriodChipsProps {
  value: Period;
  onChange: (period: Period) => void;
  /** In the shop's time zone. */
  today: Day;
  presets?: readonly PeriodPreset[];
  /** False to wrap onto more lines. */
  scroll?: boolean;
}

const USUAL_PRESETS: PeriodPreset[] = ['today', 'last7Days', 'thisMonth', 'lastMonth', 'thisYear'];

export function PeriodChips({
  value,
  onChange,
  today,
  presets = USUAL_PRESETS,
  scroll = true,
}: PeriodChipsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<DayRange | null>(null);

  const options: Choice<Period['preset']>[] = [
    ...presets.map((preset) => ({ value: preset, label: t(`common.period.${preset}`) })),
    {
      value: 'custom',
      icon: 'calendar-blank-outline',
      label: value.preset === 'custom' ? format.range(value.range) : t('common.period.custom'),
    },
  ];

  function choose(preset: Period['preset']): void {
    if (preset === 'custom')
      setDraft((value.preset === 'allTime' ? periodOf('thisMonth', today) : value).range);
    else onChange(periodOf(preset, today));
  }

  function apply(range: DayRange): void {
    setDraft(null);
    onChange({ preset: 'custom', range });
  }

  return (
    <>
      <ChoiceChips
        label={t('common.period.label')}
        options={options}
        value={value.preset}
        onChange={choose}
        scroll={scroll}
      />
      {draft && (
        <Sheet
          title={t('common.period.custom')}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.period.apply')} onPress={() => apply(draft)} />}
        >
          <DateField
            label={t('common.period.from')}
            value={draft.from}
            latest={today}
            onChange={(from) => setDraft({ from, to: later(from, draft.to) })}
          />
          <DateField
            label={t('common.period.to')}
            value={draft.to}
            latest={today}
            onChange={(to) => setDraft({ from: to < draft.from ? to : draft.from, to })}
          />
        </Sheet>
      )}
    </>
  );
}
