import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../styles/tokens';

/** A row of chips that scrolls to the edges of a padded screen. */
export function ChipScroller({children}: {children: ReactNode}) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
    content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
