import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_DAY, shiftDay, type Day } from '@/core/dates';
import { DateField } from '@/src/components/forms';
import { Column, Row } from '@/src/components/layout';
import { IconButton } from '@/src/components/ui';

interface DaySelectorProps {
  value: Day;
  today: Day;
  onChange: (day: Day) => void;
}

export function DaySelector({ value, today, onChange }: DaySelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={2}>
      <IconButton
        variant="tinted"
        icon="chevron-left"
        label={t('day.previous')}
        disabled={value <= FIRST_DAY}
        onPress={() => onChange(shiftDay(value, -1))}
      />
      <Column fill>
        <DateField
          hideLabel
          label={t('common.date')}
          value={value}
          earliest={FIRST_DAY}
          latest={today}
          onChange={onChange}
        />
      </Column>
      <IconButton
        variant="tinted"
        icon="chevron-right"
        label={t('day.next')}
        disabled={value >= today}
        onPress={() => onChange(shiftDay(value, 1))}
      />
    </Row>
  );
}
