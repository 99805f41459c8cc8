import { expect, test } from '@jest/globals';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { useState } from 'react';
import { Modal } from 'react-native';

import { renderParts, tap } from '@/test/native/render-parts';

import { DoneSheet, Sheet } from '.';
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
