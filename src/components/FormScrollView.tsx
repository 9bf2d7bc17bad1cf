import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

// Room under the focused input for its error message.
const INPUT_CLEARANCE = 48;

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused input and its error visible in the space above the keyboard. */
export const FormScrollView = ({
  contentStyle,
  children,
}: FormScrollViewProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    // measureLayout reports nothing for an input in another screen or modal.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const offsetY = Math.min(
          top,
          top + height + INPUT_CLEARANCE - viewport.height,
        );
        if (offsetY > viewport.offsetY) {
          scrollViewRef.current?.scrollTo({ y: offsetY });
        }
      },
    );
  }, []);

  // iOS resizes the viewport before keyboardDidShow, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onContentSizeChange={revealFocusedInput}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
