import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {brandColors, radius, spacing} from '../styles/tokens';
import {Artwork} from './Artwork';
import {Text} from './Text';

export type TagContent = {label: string; color: 'primary' | 'target' | 'alert' | 'crate'} | {imageName: string};

export function Tag({style, ...content}: TagContent & {style?: StyleProp<ViewStyle>}) {
    if ('imageName' in content) {
        return (
            <View style={style}>
                <Artwork name={content.imageName} size={24} />
            </View>
        );
    }
    const {label, color} = content;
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
