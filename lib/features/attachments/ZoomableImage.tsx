import { useImperativeHandle, useState, type ReactElement, type Ref } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { FITTED_ZOOM, panZoom, scaleZoom, type Size } from "./zoomGeometry";

export type ZoomHandle = { zoomBy(factor: number): void };

type Props = {
  ref: Ref<ZoomHandle>;
  uri: string;
  label: string;
  /** A horizontal swipe while the image is not zoomed: 1 for the next photo, -1 for the previous. */
  onSwipe: (step: number) => void;
};

const DOUBLE_TAP_FACTOR = 3;
const MIN_SWIPE_DISTANCE = 60;

export function ZoomableImage({ ref, uri, label, onSwipe }: Props): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 1, height: 1 });
  const [imageSize, setImageSize] = useState<Size>();
  const image = imageSize ?? viewport;
  const zoom = useSharedValue(FITTED_ZOOM);

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      const center = { x: viewport.width / 2, y: viewport.height / 2 };
      zoom.set(withTiming(scaleZoom(zoom.get(), factor, center, viewport, image)));
    },
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport, image));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport, image));
    });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && zoom.get().scale === 1) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const zoomedIn = scaleZoom(FITTED_ZOOM, DOUBLE_TAP_FACTOR, { x, y }, viewport, image);
      zoom.set(withTiming(zoom.get().scale > 1 ? FITTED_ZOOM : zoomedIn));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, swipe, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            onLoad={({ nativeEvent }) => setImageSize(nativeEvent.source)}
            resizeMode="contain"
            // Android otherwise decodes a local file at the size of the view, and zoom would blur it.
            resizeMethod="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
