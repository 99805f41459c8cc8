import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type KeyboardEvent, type LayoutChangeEvent } from 'react-native';

interface KeyboardOverlap {
  /** Height of the part of the view that is under the keyboard. */
  overlap: number;
  /** For a view whose parent starts at the top of the window. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Neither iOS nor edge-to-edge Android resizes the window for the keyboard. Unlike `KeyboardAvoidingView`,
 * this also handles a keyboard that was already open when the view mounted.
 */
export function useKeyboardOverlap(): KeyboardOverlap {
  const [overlap, setOverlap] = useState(0);
  const viewBottom = useRef(0);
  const keyboardTop = useRef(Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined);

  const updateOverlap = useCallback(() => {
    // With "Prefer Cross-Fade Transitions", iOS reports a hidden keyboard at screenY=0.
    setOverlap(keyboardTop.current ? Math.max(0, viewBottom.current - keyboardTop.current) : 0);
  }, []);

  useEffect(() => {
    function handleShow({ endCoordinates }: KeyboardEvent): void {
      keyboardTop.current = endCoordinates.screenY;
      updateOverlap();
    }
    function handleHide(): void {
      keyboardTop.current = undefined;
      updateOverlap();
    }
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [updateOverlap]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewBottom.current = layout.y + layout.height;
    updateOverlap();
  }

  return { overlap, onLayout };
}
