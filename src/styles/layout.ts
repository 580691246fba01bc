import {StyleSheet} from 'react-native';
import {spacing} from './tokens';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
    fill: {flex: 1},
    shrink: {flexShrink: 1},
    centered: {alignItems: 'center', justifyContent: 'center'},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    tightRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    equalRow: {flexDirection: 'row', gap: spacing.sm},
    trailingRow: {flexDirection: 'row', justifyContent: 'flex-end'},
    wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
    stack: {gap: spacing.md},
    tightStack: {gap: spacing.sm},
    centeredStack: {alignItems: 'center', gap: spacing.sm},
    listContent: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg},
    listHeader: {gap: spacing.md, paddingBottom: spacing.md},
    listItem: {paddingBottom: spacing.md},
});
