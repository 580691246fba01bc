import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';

/** Equal columns for a short, fixed set of items. A long set belongs in a virtualized list. */
export function Grid({columnCount, children}: {columnCount: number; children: ReactNode}) {
    return (
        <View style={styles.grid}>
            {Children.map(
                children,
                child => child && <View style={[styles.cell, {width: `${99.99 / columnCount}%`}]}>{child}</View>,
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
    cell: {flexDirection: 'row', justifyContent: 'center', padding: spacing.xs},
});
