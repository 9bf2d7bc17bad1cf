import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

const MAX_SCALE = 1.05;

interface IllustrationFrameProps {
  label: string;
  width?: number;
  height?: number;
  children: ReactNode;
}

/** Scales a fixed-size canvas to fit the space that its siblings leave. */
export const IllustrationFrame = ({
  label,
  width = 350,
  height = 400,
  children,
}: IllustrationFrameProps) => {
  const [scale, setScale] = useState(0);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setScale(Math.min(layout.width / width, layout.height / height, MAX_SCALE));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={styles.frame}
    >
      <View
        aria-hidden
        style={[styles.canvas, { width, height, transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
