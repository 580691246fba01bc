import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {brandColors, radius, spacing} from '../styles/tokens';
import {Text} from './Text';

export interface TagContent {
    label: string;
    color: 'primary' | 'target' | 'alert' | 'crate';
}

export function Tag({label, color, style}: TagContent & {style?: StyleProp<ViewStyle>}) {
    return (
        <View style={[styles.tag, {backgroundColor: brandColors[color]}, style]}>
            <Text variant="smallLabel" tone="white">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.round},
});
