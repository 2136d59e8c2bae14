import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, ScrollView, View, type NativeScrollEvent } from 'react-native';

/** This near the end counts as being there. */
const SLACK = 24;

interface FollowingScrollProps extends PropsWithChildren {
  /** Each run starts the following again. */
  running: boolean;
}

/** Keeps a run's last line in view as a terminal does, until the user scrolls up to read. */
export function FollowingScroll({ running, children }: FollowingScrollProps): ReactElement {
  const view = useRef<ScrollView>(null);
  const following = useRef(false);
  const lastY = useRef(0);
  const follow = (): void => {
    if (following.current) view.current?.scrollToEnd({ animated: false });
  };
  useEffect(() => {
    if (running) following.current = true;
  }, [running]);

  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const atEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - SLACK;
    // Being short of the end is not enough to stop: a line may just have arrived.
    if (atEnd) following.current ||= running;
    else if (contentOffset.y < lastY.current) following.current = false;
    lastY.current = contentOffset.y;
  }

  // It reaches past the screen's margins and pads them back, so card shadows are not clipped.
  return (
    <View className="-mx-edge -mt-4 flex-1">
      <ScrollView
        ref={view}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onContentSizeChange={follow}
      >
        <View className="gap-gap px-edge py-4">{children}</View>
      </ScrollView>
    </View>
  );
}
