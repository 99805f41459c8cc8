import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { problem, refuse } from '@/core/errors';
import { Page } from '@/src/components/layout';
import { Button } from '@/src/components/ui';
import { StoredPictureField } from '@/src/features/pictures';
import { AdSlot, PremiumGate, usePremiumGuard } from '@/src/features/premium';
import { MarkedRow, SyncChip } from '@/src/features/sync';
import { OWNER, prepareApp, shopRoutes } from '@/test/native/render-app';

import { useBooks, useBooksState, useDraft, useHistory, useNewId, useSave, useToday } from '.';

const press = async (name: string) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const Shop = () => <Text>The Shop</Text>;

function CustomerForm() {
  const { newId } = useBooks();
  const { draft, setDraft } = useDraft('customer', () => ({ id: newId(), name: '' }));
  const { save } = useSave();
  if (!draft) return null;
  return (
    <>
      <MarkedRow recordId={draft.id} title={draft.name || 'Nobody'} />
      <SyncChip />
      <Button label="Type" onPress={() => setDraft({ ...draft, name: 'Ada' })} />
      <Button
        label="Save"
        onPress={() => save({ type: 'customer.save', data: draft }, { draft: 'customer' })}
      />
    </>
  );
}

test('a form outlives a restart and a full storage, but not its save', async () => {
  const { render, services } = await prepareApp();
  const restart = () => (screen.unmount(), render('/', routes));
  const routes = shopRoutes({ index: CustomerForm });
  render('/', routes);
  await press('Type');
  restart();
  await screen.findByText('Ada');

  const full = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await press('Save');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  full.mockRestore();

  await press('Save');
  restart();
  expect(await screen.findByText('Nobody')).toBeOnTheScreen();
});

test('a record is pending while offline, and shows its reason once it is refused', async () => {
  const { render, server } = await prepareApp();
  server.failing = 'request';
  render('/', shopRoutes({ index: CustomerForm, backup: () => <Text>The Backup</Text> }));
  await press('Type');
  await press('Save');
  await wait(100);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Backup: Offline · 1 waiting' })).toBeOnTheScreen();

  Object.assign(server, { failing: null, refusing: () => problem('discount_limit', { limit: 10 }) });
  await wait(10_000);
  expect(screen.getByText('Your discount limit is 10%.')).toBeOnTheScreen();
  expect(screen.getByText('1 refused')).toBeOnTheScreen();
  await press('Review in Backup');
  expect(screen.getByText('The Backup')).toBeOnTheScreen();
});

test('a covered screen does no work at a save, and catches up on its return', async () => {
  const work = jest.fn();
  function Home() {
    const count = useBooksState(({ customers }) => (work(), customers.all().length));
    const { store } = useBooks();
    const { data } = useHistory(async () => (work(), store.getState().customers.all().length), []);
    return <Text>{`${count} and ${data}`}</Text>;
  }
  (await prepareApp()).render('/', shopRoutes({ index: Home, form: CustomerForm }));
  await screen.findByText('0 and 0');
  act(() => router.push('/form'));
  await press('Type');

  work.mockClear();
  await press('Save');
  await wait(100);
  expect(work).not.toHaveBeenCalled();
  act(() => router.back());
  expect(await screen.findByText('1 and 1')).toBeOnTheScreen();
});

test("the day turns at the shop's midnight", async () => {
  const { render } = await prepareApp();
  jest.useFakeTimers({ now: Date.parse('2031-05-01T22:59:30Z') });
  render(
    '/',
    shopRoutes({
      index: function Home() {
        return <Text>{useToday()}</Text>;
      },
    }),
  );
  await screen.findByText('2031-05-01');
  await wait(30_000);
  expect(screen.getByText('2031-05-02')).toBeOnTheScreen();
});

test('the gate prompts a free shop, opens with Premium, and only reads after a lapse', async () => {
  const change = jest.fn();
  function Suppliers() {
    const { guard, prompt } = usePremiumGuard('suppliers');
    return (
      <Page title="All suppliers" footer={<Button label="Add" onPress={guard(change)} />}>
        <AdSlot />
        {prompt}
      </Page>
    );
  }
  const { render, server } = await prepareApp();
  render(
    '/',
    shopRoutes({
      shop: Shop,
      index: () => (
        <PremiumGate feature="suppliers">
          <Suppliers />
        </PremiumGate>
      ),
    }),
  );
  await press('Upgrade to Premium');
  expect(screen.getByText('The Shop')).toBeOnTheScreen();

  server.setPremium(OWNER, new Date(Date.now() + 60_000).toISOString());
  await wait(10_000);
  act(() => router.back());
  await press('Add');
  expect(screen.queryByText('Ad space')).toBeNull();

  server.failing = 'request';
  await wait(120_000);
  expect(screen.getByText(/You can read this, but not change it/)).toBeOnTheScreen();
  expect(screen.getByText('Ad space')).toBeOnTheScreen();
  await press('Add');
  expect(screen.getByText('Keep your suppliers at hand')).toBeOnTheScreen();
  expect(change).toHaveBeenCalledTimes(1);
});

test('a picture can be picked after a denial, and removed', async () => {
  function PhotoForm() {
    const { draft, setDraft } = useDraft('photo', () => ({ url: null as string | null }));
    return (
      draft && (
        <StoredPictureField
          kind="photo"
          label="Photo"
          value={draft.url}
          onChange={(url) => setDraft({ url })}
        />
      )
    );
  }
  const { render, services } = await prepareApp();
  services.picturePicker.pick = async (source) =>
    source === 'camera' ? refuse('camera_denied') : { bytes: Uint8Array.of(255), type: 'image/jpeg' };
  render('/', shopRoutes({ index: PhotoForm }));

  await press('Take photo');
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
  await press('Choose picture');
  expect((await screen.findByLabelText('Photo')).props.source.uri).toMatch(/^file:/);
  await press('Remove picture');
  expect(screen.queryByLabelText('Photo')).toBeNull();
});

test('a screen that crashes loses no draft, and trying again leaves it', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  (await prepareApp()).render('/', shopRoutes({ index: CustomerForm, broken: () => refuse('unexpected') }));
  await press('Type');
  await act(async () => router.push('/broken'));
  await press('Try again');
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
  logged.mockRestore();
});

test('form ids sort in creation order, which orders entries that have the same time', async () => {
  function FormId() {
    return <Text testID="form-id">{useNewId()[0]}</Text>;
  }
  const Forms = () => Array.from({ length: 10 }, (_, index) => <FormId key={index} />);
  const { render } = await prepareApp();

  render('/', shopRoutes({ index: Forms }));

  const ids = (await screen.findAllByTestId('form-id')).map(({ props }) => props.children);
  expect(ids).toEqual([...ids].sort());
});
