import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { useTheme } from "@/hooks/useTheme";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

type ZoomableViewProps = { children: ReactNode };

/** Limits `offset` so that content of `length`, enlarged by `scale`, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent, and zooms `children` by pinch or double tap. */
export default function ZoomableView({ children }: ZoomableViewProps): ReactNode {
  const { tw } = useTheme();
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });

  /** Returns the transform at `scale` that keeps the focal point still. */
  function getZoomedTransform(scale: number, focalX: number, focalY: number): { x: number; y: number; scale: number } {
    "worklet";
    const { width, height } = frame.get();
    const current = transform.get();
    const growth = scale / current.scale - 1;
    return {
      x: clampOffset(current.x - (focalX - width / 2 - current.x) * growth, width, scale),
      y: clampOffset(current.y - (focalY - height / 2 - current.y) * growth, height, scale),
      scale,
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(getZoomedTransform(scale, focalX, focalY));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { width, height } = frame.get();
      const { x, y, scale } = transform.get();
      transform.set({ x: clampOffset(x + changeX, width, scale), y: clampOffset(y + changeY, height, scale), scale });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        style={tw`flex-1 overflow-hidden`}
        onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[tw`flex-1`, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
