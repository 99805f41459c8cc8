import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions, type ViewStyle } from 'react-native';

import type { Day } from '@/core/dates';
import { field } from '@/core/fields';
import { Bound, BoundInput, DateField, rule, type RuledForm } from '@/src/components/forms';
import { Column, Row } from '@/src/components/layout';
import { Fold } from '@/src/components/ui';
import { NAME_AND_PHONE } from '@/src/features/customers/customer-rules';

export const DEBT_RULES = {
  ...NAME_AND_PHONE,
  amount: rule.decimal('money', field.signedMoney),
  since: rule.choice<Day | null>(null),
};

interface DebtFieldsProps {
  form: RuledForm<typeof DEBT_RULES>;
  today: Day;
  onNext: () => void;
}

/** Two to a line where they fit, so that the list still shows above the keyboard. */
export function DebtFields({ form, today, onNext }: DebtFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const atLeast = (width: number): ViewStyle => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: width * fontScale,
  });
  return (
    <Column gap={0}>
      <Row align="flex-start" gap={2} wrap>
        <View style={atLeast(145)}>
          <BoundInput
            form={form}
            name="name"
            label={t('common.name')}
            content="name"
            next="amount"
            autoFocus
          />
        </View>
        <View style={atLeast(120)}>
          <BoundInput form={form} name="amount" label={t('common.amount')} onNext={onNext} />
        </View>
      </Row>
      <Fold label={t('transfer.notebook.more')}>
        <Row align="flex-start" gap={2} wrap>
          <View style={atLeast(160)}>
            <BoundInput
              form={form}
              name="phone"
              label={t('common.phone')}
              placeholder={t('common.optional')}
              content="phone"
              onNext={onNext}
            />
          </View>
          <View style={atLeast(160)}>
            <Bound form={form} name="since">
              {(control) => (
                <DateField
                  {...control}
                  label={t('transfer.field.since')}
                  placeholder={t('common.period.today')}
                  latest={today}
                  onClear={() => control.onChange(null)}
                />
              )}
            </Bound>
          </View>
        </Row>
      </Fold>
    </Column>
  );
}
