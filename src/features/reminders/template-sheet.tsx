import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { field } from '@/core/fields';
import { Sheet } from '@/src/components/feedback';
import { Bound, Labelled, TextField, rule, useFormValue, useRuledForm } from '@/src/components/forms';
import { Column } from '@/src/components/layout';
import { AppText, Button, Card, Chip, ChipRow } from '@/src/components/ui';
import { settingsWrite } from '@/src/features/settings/shop-form';
import { useBooks, useBusiness } from '@/src/providers';

import {
  REMINDER_PLACEHOLDERS,
  buildReminderMessage,
  getDefaultTemplate,
  type Placeholder,
  type Recipient,
} from './reminder-message';

const RULES = { reminderMessage: rule.optional(rule.text(field.note)) };
const PLACEHOLDERS = Object.keys(REMINDER_PLACEHOLDERS) as Placeholder[];

interface TemplateSheetProps {
  /** The preview's recipient. */
  exampleCustomer?: Recipient;
  onClose: () => void;
}

/** Edits the business's `reminderMessage`, which only the owner may save. */
export function TemplateSheet({ exampleCustomer, onClose }: TemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const business = useBusiness();
  const defaultTemplate = getDefaultTemplate(business.language);
  const form = useRuledForm(RULES, { reminderMessage: business.reminderMessage ?? defaultTemplate });
  const template = useFormValue(form, 'reminderMessage') ?? null;
  const recipient = exampleCustomer ?? { name: t('common.customer'), balance: '100.00', statementUrl: null };

  const saveTemplate = form.submit(async ({ reminderMessage }) => {
    // The default is stored as null, so that it follows a later change of the business's language.
    const customTemplate = reminderMessage === defaultTemplate ? null : reminderMessage;
    await books.save([settingsWrite(business, { reminderMessage: customTemplate })]);
    onClose();
  });

  return (
    <Sheet
      title={t('reminders.template.title')}
      subtitle={t('reminders.template.about')}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<Button label={t('reminders.template.save')} onPress={saveTemplate} />}
    >
      <Bound form={form} name="reminderMessage">
        {(control) => <TemplateField {...control} />}
      </Bound>
      <Labelled label={t('reminders.template.preview')}>
        <Card>
          <AppText testID="template-preview">
            {buildReminderMessage({ ...business, reminderMessage: template }, recipient)}
          </AppText>
        </Card>
      </Labelled>
      {template !== defaultTemplate && (
        <Button
          variant="quiet"
          label={t('reminders.template.reset')}
          onPress={() => form.set('reminderMessage', defaultTemplate)}
        />
      )}
    </Sheet>
  );
}

interface TemplateFieldProps {
  value: string;
  onChange: (template: string) => void;
  error?: string;
}

function TemplateField({ value, onChange, error }: TemplateFieldProps): ReactElement {
  const { t } = useTranslation();
  const selection = useRef<{ start: number; end: number } | null>(null);

  function insertPlaceholder(placeholder: Placeholder): void {
    const { start, end } = selection.current ?? { start: value.length, end: value.length };
    const prefix = value.slice(0, start) + REMINDER_PLACEHOLDERS[placeholder];
    selection.current = { start: prefix.length, end: prefix.length };
    onChange(prefix + value.slice(end));
  }

  return (
    <Column gap={1}>
      <TextField
        multiline
        numberOfLines={5}
        label={t('reminders.compose.message')}
        value={value}
        error={error}
        onChange={onChange}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <ChipRow scroll>
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            icon="plus"
            label={t(`reminders.template.insert.${placeholder}`)}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
