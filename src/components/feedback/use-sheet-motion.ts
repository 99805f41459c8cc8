import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, Platform, type GestureResponderHandlers } from 'react-native';

const RISE = 48;
const RISE_MS = 160;
const PULL_TO_CLOSE = 80;

function settle(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: RISE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** A sheet rises a little as it opens, and follows a finger that pulls it down by the handle. */
export function useSheetMotion(onPulledDown: () => void): {
  offset: Animated.Value;
  grip: GestureResponderHandlers;
} {
  const [offset] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    settle(offset);
    return () => offset.stopAnimation();
  }, [offset]);

  const grip = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => settle(offset),
        onPanResponderRelease: (_, { dy }) => {
          settle(offset);
          if (dy > PULL_TO_CLOSE) onPulledDown();
        },
      }).panHandlers,
    [offset, onPulledDown],
  );

  return { offset, grip };
}
