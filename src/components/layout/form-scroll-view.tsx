import { createContext, useCallback, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';

import { space } from '@/src/theme';

import { SCROLLING } from './scrolling';

/** Space kept below the focused field for its hint or error. */
const FIELD_MARGIN = space[8];
const SCROLL_THROTTLE_MS = 100;

/** A field reports its view here on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

type FormScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** Scrolls the focused field back into view when the keyboard or an error notice shrinks the viewport. */
export function FormScrollView({ children, ...styles }: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const setFocusedField = useCallback((field: View | null) => {
    focusedField.current = field;
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (!hasShrunk || !contentView.current) return;
    focusedField.current?.measureLayout(contentView.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - layout.height);
      if (viewport.current.offset < minOffset) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      {...SCROLLING}
      {...styles}
      ref={scrollView}
      innerViewRef={contentView as RefObject<View>}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
