import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {sizes} from '../styles/tokens';
import type {IconComponent} from './IconComponent';
import {type PressHandler, Touchable} from './Touchable';

interface Props {
    label: string;
    icon: IconComponent;
    color: string;
    onPress: PressHandler;
}

export function PlainIconButton({label, icon: Icon, color, onPress}: Props) {
    return (
        <Touchable aria-label={label} onPress={onPress} style={[layout.centered, styles.button]}>
            <Icon size={sizes.icon} color={color} strokeWidth={2.5} />
        </Touchable>
    );
}

const styles = StyleSheet.create({button: {width: sizes.touchTarget, height: sizes.touchTarget}});
