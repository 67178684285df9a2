import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

const spaceBarRoles = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a 44 point target that shows when it is pressed. */
export function Touchable({ style, role = 'button', ...props }: Props): ReactNode {
  // react-native-web presses only a button with the space bar.
  function handleKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !props.disabled) props.onPress?.(event);
  }

  return (
    <Pressable
      {...(Platform.OS === 'web' && spaceBarRoles.includes(role) && { onKeyDown: handleKeyDown })}
      {...props}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
