import { expect, test } from '@jest/globals';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { renderParts, tap } from '@/test/native/render-parts';

import { DoneSheet, Sheet } from '.';
import { TextField } from '../forms';
import { Button } from '../ui';

function Checkout() {
  const [step, setStep] = useState('paying');
  const close = () => setStep('closed');
  return (
    <>
      <Sheet
        dirty
        visible={step === 'paying'}
        title="Checkout"
        onClose={close}
        footer={<Button label="Save" onPress={() => setStep('saved')} />}
      />
      <DoneSheet visible={step === 'saved'} title="Sale saved" onClose={close} />
    </>
  );
}

test('the back button on a sheet with typed text asks from inside that sheet, where iOS can show it', async () => {
  renderParts({ index: Checkout });
  const sheet = screen.UNSAFE_getByType(Modal);
  fireEvent(sheet, 'requestClose');
  expect(await within(sheet).findByText('Discard your changes?')).toBeTruthy();

  await tap('Discard');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('one sheet hands over to the next', async () => {
  renderParts({ index: Checkout });
  await tap('Save');
  expect(await screen.findByText('Sale saved')).toBeTruthy();
  expect(screen.queryByText('Checkout')).toBeNull();
});

function NestedSheets() {
  const [isNoteOpen, setNoteOpen] = useState(true);
  const [note, setNote] = useState('');
  return (
    <Sheet title="Checkout" onClose={() => undefined}>
      <Sheet visible={isNoteOpen} title="Details" onClose={() => setNoteOpen(false)}>
        <TextField label="Note" value={note} onChange={setNote} />
        <Button label={`Save ${note}`} onPress={() => setNoteOpen(false)} />
      </Sheet>
    </Sheet>
  );
}

test('nested sheets share one native modal on iOS, so that they can close together', async () => {
  renderParts({ index: NestedSheets });
  await screen.findByLabelText('Note');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test("a nested sheet follows its owner's state", async () => {
  renderParts({ index: NestedSheets });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Friday');

  expect(await screen.findByRole('button', { name: 'Save Friday' })).toBeOnTheScreen();
});

test('closing a nested sheet reveals its parent', async () => {
  renderParts({ index: NestedSheets });
  await tap(/^Save/);

  expect(screen.queryByText('Details')).toBeNull();
  expect(screen.getByText('Checkout')).toBeOnTheScreen();
});
