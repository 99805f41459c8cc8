import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import { TextField } from '@/src/components/forms';
import { AmountText, AppText, Button, Notice } from '@/src/components/ui';

import { renderScreen } from './render-parts';
import { findScreenViolations } from './screen-audit';

const noop = () => undefined;

test('a field error is announced with the name of its field', async () => {
  await renderScreen(() => <TextField label="Price" error="Too high." value="" onChange={noop} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Price: Too high.');
});

test('an error notice is announced', async () => {
  await renderScreen(() => <Notice tone="bad" message="Not saved." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved.');
});

test('text scales up to 200%', async () => {
  await renderScreen(() => <AppText>Rice</AppText>);

  expect(screen.getByText('Rice')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('an amount that shrinks to fit has no fixed line height', async () => {
  await renderScreen(() => <AmountText style={{ lineHeight: 56 }}>₦1,500</AmountText>);

  expect(StyleSheet.flatten(screen.getByText('₦1,500').props.style).lineHeight).toBeUndefined();
});

test.each([
  { expected: 'A TextInput control has no accessible name', element: <TextInput /> },
  { expected: 'A View control has no accessible name', element: <Pressable role="button" onPress={noop} /> },
  {
    expected: 'Control "Save" has no role',
    element: (
      <Pressable onPress={noop}>
        <Text>Save</Text>
      </Pressable>
    ),
  },
  {
    expected: 'Control "Save" is nested in an accessible view',
    element: (
      <View accessible>
        <Button label="Save" onPress={noop} />
      </View>
    ),
  },
  { expected: 'String "0" is outside <Text>', element: <View>{0}</View> },
])('the screen audit reports: $expected', async ({ element, expected }) => {
  await renderScreen(() => element);

  expect(findScreenViolations()).toEqual([expected]);
});
