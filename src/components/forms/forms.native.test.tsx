import { expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { refuse } from '@/core/errors';
import { field } from '@/core/fields';
import { renderParts, tap } from '@/test/native/render-parts';

import { BoundInput, DateField, LocaleField, rule, useLeaveGuard, useRuledForm } from '.';
import { Page } from '../layout';
import { Button, Fold } from '../ui';

const RULES = { name: rule.text(field.name), cost: rule.optional(rule.decimal('money', field.money)) };

async function openForm(onSave: (values: unknown) => unknown) {
  function Form() {
    const form = useRuledForm(RULES);
    const leave = useLeaveGuard(form.dirty);
    const save = form.submit(async (values) => {
      await onSave(values);
      leave();
    });
    return (
      <Page error={form.failure} footer={<Button label="Save" onPress={save} />}>
        <BoundInput form={form} name="name" label="Name" />
        <Fold startOpen>
          <BoundInput form={form} name="cost" label="Cost" />
        </Fold>
      </Page>
    );
  }
  const app = renderParts({
    index: () => <Button label="Add" onPress={() => router.push('/form')} />,
    form: Form,
  });
  await tap('Add');
  await type('Name', ' Rice ');
  return app;
}

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByDisplayValue(text);
}

test('an error inside a closed fold is shown, and the mended form saves stored values', async () => {
  const onSave = jest.fn();
  const app = await openForm(onSave);
  await type('Cost', '1.2345');
  await tap('More options');
  await tap('Save');
  expect(screen.getByText('Use at most 2 decimals.')).toBeTruthy();

  await type('Cost', '₦1,500');
  await tap('Save');
  expect(onSave.mock.calls).toEqual([[{ name: 'Rice', cost: '1500.00' }]]);
  expect(app.getPathname()).toBe('/');
});

test('a second tap while saving does nothing', async () => {
  const onSave = jest.fn(() => new Promise(() => undefined));
  await openForm(onSave);
  await tap('Save');
  await tap('Save');
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a failed save says so, and its text is not lost without a question', async () => {
  const app = await openForm(() => refuse('not_saved'));
  await tap('Save');
  expect(screen.getByText(/^Not saved/)).toBeTruthy();

  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Rice')).toBeTruthy();

  await tap('Back');
  await tap('Discard');
  expect(app.getPathname()).toBe('/');
});

test.each([true, false])('a date is picked once where opensDialog is %s', async (opensDialog) => {
  const onChange = jest.fn();
  renderParts(
    { index: () => <DateField label="Due" value="2027-01-07" onChange={onChange} /> },
    { datePicker: { opensDialog, Picker: (props) => <View testID="picker" {...props} /> } },
  );
  await tap('Due: 7 Jan 2027');
  fireEvent(screen.getByTestId('picker'), 'pick', new Date(2027, 1, 3, 23, 30));
  if (!opensDialog) await tap('Done');
  expect(onChange.mock.calls).toEqual([['2027-02-03']]);
  expect(screen.queryByTestId('picker')).toBeNull();
});

test('a time zone is found by its country', async () => {
  const onChange = jest.fn();
  renderParts({ index: () => <LocaleField kind="timeZone" value="Asia/Kolkata" onChange={onChange} /> });
  await tap('Time zone: Kolkata');
  await type('Search', 'KENYA');
  await tap(/Nairobi/);
  expect(onChange).toHaveBeenCalledWith('Africa/Nairobi');
});

function focusSuggestedCost() {
  function Form() {
    return <BoundInput form={useRuledForm(RULES, { cost: '70.00' })} name="cost" label="Cost" autoFocus />;
  }
  renderParts({ index: Form });
  fireEvent(screen.getByLabelText('Cost'), 'focus');
}

test('focus selects a suggested amount, so that typing replaces it', () => {
  focusSuggestedCost();
  expect(screen.getByLabelText('Cost')).toHaveProp('selection', { start: 0, end: 2 });
});

test('the selection is released after a frame, so that the caret can move', () => {
  focusSuggestedCost();
  act(() => jest.advanceTimersByTime(20));
  expect(screen.getByLabelText('Cost').props.selection).toBeUndefined();
});
