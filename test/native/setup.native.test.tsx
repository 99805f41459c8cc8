import { expect, test } from '@jest/globals';
import { FlashList } from '@shopify/flash-list';
import { Link, Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

test('what Hermes lacks is missing here too', () => {
  expect(() => new Intl.PluralRules('ar')).toThrow();
  expect(() => new Intl.NumberFormat('en').formatToParts(1)).toThrow();
});

test('routes, lists, animations and safe areas render', async () => {
  renderRouter({
    _layout: () => (
      <GestureHandlerRootView>
        <Stack />
      </GestureHandlerRootView>
    ),
    index: () => <FlashList data={['Ada']} renderItem={({ item }) => <Link href="/ledger">{item}</Link>} />,
    ledger: () => (
      <SafeAreaView>
        <Animated.View entering={FadeIn}>
          <Text>Owes you</Text>
        </Animated.View>
      </SafeAreaView>
    ),
  });

  fireEvent.press(await screen.findByText('Ada'));

  expect(await screen.findByText('Owes you')).toBeTruthy();
});
