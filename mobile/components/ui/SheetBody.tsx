import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewProps } from 'react-native';

const FIELD_LABEL_HEIGHT = 32;

/** A sheet's scrolling content. The keyboard shortens it, which can hide the focused input. */
export function SheetBody(contentProps: ViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToFocusedInput = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_HEIGHT) }),
      );
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onContentSizeChange={scrollToFocusedInput}
    >
      <View {...contentProps} ref={contentRef} collapsable={false} />
    </ScrollView>
  );
}
