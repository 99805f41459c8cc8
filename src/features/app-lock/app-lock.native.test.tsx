import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, Modal, Text, type AppStateStatus } from 'react-native';

import { Sheet } from '@/src/components/feedback';
import { TextField } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useServices } from '@/src/services';
import { prepareApp, shopRoutes } from '@/test/native/render-app';

import { AppLock } from './app-lock';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChange={setNote} />;
}

function ScreenWithSheet() {
  const { picturePicker } = useServices();
  const [isOpen, setOpen] = useState(true);
  return (
    <>
      <Text>Ada owes 70</Text>
      <Sheet visible={isOpen} title="Details" onClose={() => setOpen(false)}>
        <NoteField />
        <Button
          label="Camera"
          onPress={() => picturePicker.pick('camera', { kind: 'photo', longestSide: 1 })}
        />
      </Sheet>
    </>
  );
}

/** Starts the app unlocked, with the lock on. Later prompts fail until `denied` is cleared. */
async function renderWithLock() {
  const picturePicker = { pick: () => new Promise<null>(() => undefined), recover: async () => null };
  const app = await prepareApp({ picturePicker });
  jest.spyOn(app.services.deviceLock, 'setPreviewHidden');
  await (await AppLock.load(app.services)).changeTimeout(1, 'Confirm');
  app.render('/', shopRoutes({ index: ScreenWithSheet }));
  await screen.findByLabelText('Note');
  app.denied.add('lock');
  return app;
}

async function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}

async function backgroundApp(minutes: number): Promise<void> {
  await emitAppState('background');
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await emitAppState('active');
}

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]!));
}

test('the lock hides the screen and its open sheet', async () => {
  await renderWithLock();
  await backgroundApp(2);
  expect(screen.queryByText('Ada owes 70')).toBeNull();
  // One lock screen for the root window and one for the sheet's modal.
  expect(screen.getAllByText('Tillslate is locked', { includeHiddenElements: true })).toHaveLength(2);
});

test('a back press while locked does not discard the text in a sheet', async () => {
  const { denied } = await renderWithLock();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Pays on Friday');
  await backgroundApp(2);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  denied.clear();
  await pressButton('Unlock');
  expect(screen.getByLabelText('Note').props.value).toBe('Pays on Friday');
});

test('a round trip to the camera does not lock', async () => {
  await renderWithLock();
  await pressButton('Camera');
  await backgroundApp(5);
  expect(screen.queryByLabelText('Note')).not.toBeNull();
});

test('the recent-apps preview is hidden while the lock is on', async () => {
  const { services } = await renderWithLock();

  expect(services.deviceLock.setPreviewHidden).toHaveBeenLastCalledWith(true);
});
