import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {spacing} from '../styles/tokens';
import {Text} from './Text';

interface Props {
    title: string;
    hint?: string;
    children?: ReactNode;
}

export function Section({title, hint, children}: Props) {
    return (
        <View style={layout.tightStack}>
            <View style={styles.header}>
                <Text variant="heading" role="heading" style={layout.shrink}>
                    {title}
                </Text>
                {hint !== undefined && (
                    <Text variant="caption" tone="secondary" style={layout.shrink}>
                        {hint}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm},
});
