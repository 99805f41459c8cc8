import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput, View } from 'react-native';

import { Sheet } from '@/src/components/feedback';
import { DecimalField } from '@/src/components/forms';
import { Page } from '@/src/components/layout';

import { renderScreen } from './render-parts';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

const priceField = <DecimalField autoFocus kind="money" label="Price" value="" onChange={() => undefined} />;
const FormPage = () => <Page title="Product">{priceField}</Page>;
const FormSheet = () => (
  <Sheet title="Product" onClose={() => undefined}>
    {priceField}
  </Sheet>
);

function showKeyboard(): void {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

function hideKeyboard(): void {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

function emitLayout(view: Parameters<typeof fireEvent>[0], height: number): void {
  fireEvent(view, 'layout', { nativeEvent: { layout: { y: 0, height } } });
}

afterEach(hideKeyboard);

test('a page is padded by a keyboard that was open before it mounted', async () => {
  showKeyboard();
  await renderScreen(FormPage);
  emitLayout(screen.getByTestId('page-frame'), WINDOW_HEIGHT);

  expect(screen.getByTestId('page-frame')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('a sheet is padded only while the keyboard is open', async () => {
  await renderScreen(FormSheet);
  emitLayout(screen.getByTestId('sheet-frame'), WINDOW_HEIGHT);

  showKeyboard();
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  hideKeyboard();
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 0 });
});

test('the focused field and the line below it scroll into a viewport that shrinks', async () => {
  await renderScreen(FormPage);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The preset's ScrollView mock does not attach `innerViewRef`.
  scrollView.props.innerViewRef.current = {};
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_content, onSuccess) => onSuccess(0, 500, 350, 54));
  emitLayout(scrollView, 600);

  fireEvent(screen.getByLabelText('Price'), 'focus');
  emitLayout(scrollView, 300);

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 286 });
});

test('a number pad has a button in place of the return key that iOS omits', async () => {
  await renderScreen(FormPage);

  expect(screen.getByLabelText('Price')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});

if (Platform.OS === 'android') {
  test("a sheet's focused field requests the keyboard again once the dialog is shown", async () => {
    const input = { blur: jest.fn(), focus: jest.fn() };
    await renderScreen(FormSheet);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input as never);

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    act(() => jest.runOnlyPendingTimers());

    expect(input.focus).toHaveBeenCalledTimes(1);
  });
}
