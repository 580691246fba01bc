import {ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {layout} from '../styles/layout';
import {radius, sizes, spacing} from '../styles/tokens';
import type {IconComponent} from './IconComponent';
import {RaisedSurface, type SurfaceVariant} from './RaisedSurface';
import {Text} from './Text';
import type {PressHandler} from './Touchable';

interface Props {
    label: string;
    onPress: PressHandler;
    /** Tells apart buttons that share a `label`, for screen readers. */
    accessibilityLabel?: string;
    variant?: SurfaceVariant;
    icon?: IconComponent;
    isCompact?: boolean;
    isDisabled?: boolean;
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
    const {label, accessibilityLabel = label, variant = 'primary', icon: Icon, isCompact, isLoading} = props;

    return (
        <RaisedSurface
            label={accessibilityLabel}
            variant={variant}
            onPress={props.onPress}
            isDisabled={props.isDisabled}
            cornerRadius={isCompact ? radius.compactControl : radius.control}
            style={props.style}
            faceStyle={[styles.face, isCompact && styles.compactFace]}>
            {color => (
                <>
                    {isLoading && <ActivityIndicator color={color} />}
                    {!isLoading && Icon && (
                        <View>
                            <Icon size={isCompact ? 18 : sizes.icon} color={color} strokeWidth={2.5} />
                        </View>
                    )}
                    <Text
                        variant={isCompact ? 'subheading' : 'heading'}
                        isCentered
                        numberOfLines={isCompact ? 1 : 2}
                        style={[layout.shrink, {color}]}>
                        {label}
                    </Text>
                </>
            )}
        </RaisedSurface>
    );
}

const styles = StyleSheet.create({
    face: {
        flexDirection: 'row',
        gap: spacing.sm,
        minHeight: sizes.button - sizes.buttonEdge,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
    },
    compactFace: {minHeight: sizes.touchTarget - sizes.buttonEdge, paddingHorizontal: spacing.md, gap: spacing.xs},
});
