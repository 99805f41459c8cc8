import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

/** Two to a line, so that the list still shows above the keyboard. */
export function DebtFields({ form, today, onNext }: DebtFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={0}>
      <Row align="flex-start" gap={2}>
        <View style={styles.wider}>
          <BoundInput
            form={form}
            name="name"
            label={t('common.name')}
            content="name"
            next="amount"
            autoFocus
          />
        </View>
        <Column fill>
          <BoundInput form={form} name="amount" label={t('common.amount')} onNext={onNext} />
        </Column>
      </Row>
      <Fold label={t('transfer.notebook.more')}>
        <Row align="flex-start" gap={2} wrap>
          <View style={styles.half}>
            <BoundInput
              form={form}
              name="phone"
              label={t('common.phone')}
              placeholder={t('common.optional')}
              content="phone"
              onNext={onNext}
            />
          </View>
          <View style={styles.half}>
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

const styles = StyleSheet.create({
  wider: { flex: 1.2 },
  half: { flexGrow: 1, flexBasis: 160 },
});
