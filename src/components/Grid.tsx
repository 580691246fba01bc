import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';

interface Props {
    columnCount: number;
    gap?: number;
    children: ReactNode;
}

/** Equal columns for a short, fixed set of items. A long set belongs in a virtualized list. */
export function Grid({columnCount, gap = spacing.sm, children}: Props) {
    // Just under 100%, so that rounding never wraps the last column.
    const cellSize = {width: `${99.99 / columnCount}%`, padding: gap / 2} as const;

    return (
        <View style={[styles.grid, {margin: -gap / 2}]}>
            {Children.map(children, child => child && <View style={[styles.cell, cellSize]}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap'},
    cell: {flexDirection: 'row', justifyContent: 'center'},
});
