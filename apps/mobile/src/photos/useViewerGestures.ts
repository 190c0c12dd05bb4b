import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, getSwipeTarget, NO_ZOOM, scaleZoom, type ViewerLayout } from './viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
const TIMING = { duration: 220 };

interface ViewerGestureOptions {
  layout: ViewerLayout;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
}

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise turns the page. */
export function useViewerGestures({
  layout,
  index,
  pageCount,
  onIndexChange,
}: ViewerGestureOptions) {
  const zoom = useSharedValue(NO_ZOOM);
  const position = useSharedValue(index);
  const pageWidth = layout.viewport.width;

  useEffect(() => {
    zoom.set(NO_ZOOM);
    position.set(withTiming(index, TIMING));
  }, [index, position, zoom]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((focus) => {
      'worklet';
      const isZoomed = zoom.get().scale > 1;
      const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, focus, layout);
      zoom.set(withTiming(target, TIMING));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, layout));
      } else if (numberOfPointers === 1) {
        position.set(position.get() - changeX / pageWidth);
      }
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const swipe = { position: position.get(), pagesPerSecond: -velocityX / pageWidth };
      const isSwipe = zoom.get().scale === 1 && swipe.position !== index;
      const target = isSwipe ? getSwipeTarget(swipe, index, pageCount) : index;
      position.set(withTiming(target, TIMING));
      scheduleOnRN(onIndexChange, target);
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), position, zoom };
}
