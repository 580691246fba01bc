import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {Intro, type IntroProps} from './Intro';

/** What a screen or list shows in place of content. `children` are the next actions. */
export function EmptyState({children, ...introProps}: IntroProps & {children?: ReactNode}) {
    return (
        <View style={styles.container}>
            <Intro {...introProps} />
            <View style={styles.actions}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg},
    actions: {alignSelf: 'center', minWidth: 220, maxWidth: '100%', gap: spacing.xs},
});
