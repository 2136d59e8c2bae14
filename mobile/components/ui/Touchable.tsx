import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: ViewStyle;
  /** Places the control in its parent, as in `{ flex: 1 }`; `className` styles the control. */
  frameStyle?: ViewStyle;
}

const PRESSED_SCALE = 0.97;
const SPRING = { duration: 180, dampingRatio: 0.7 };

/** The base of every control: a full-size target that dims and springs when pressed. */
export function Touchable({ frameStyle, className = '', ...rest }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[frameStyle, spring]}>
      <Pressable
        role="button"
        className={`min-h-target min-w-target grow active:opacity-80 ${className}`}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...rest}
      />
    </Animated.View>
  );
}
