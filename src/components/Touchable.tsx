import {useRef} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

/** A handler that returns a promise blocks further presses until the promise settles. */
export type PressHandler = () => unknown;

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
    onPress: PressHandler;
    style?: StyleProp<ViewStyle>;
    pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, feedback while pressed, and a double-tap guard. */
export function Touchable({onPress, style, pressedStyle = styles.pressed, role = 'button', ...pressableProps}: Props) {
    const isHandlerPending = useRef(false);

    function handlePress() {
        if (isHandlerPending.current) {
            return;
        }
        const result = onPress();
        if (result instanceof Promise) {
            isHandlerPending.current = true;
            result.finally(() => {
                isHandlerPending.current = false;
            });
        }
    }

    return (
        <Pressable
            role={role}
            onPress={handlePress}
            style={({pressed}) => [style, pressed && pressedStyle]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
