import {StyleSheet, View} from 'react-native';
import {chunkItems} from '../entities/lists';
import {Artwork} from './Artwork';

/** More stars than this are too many to count, and show as a number or a bar. */
export const MAX_COUNTABLE_STARS = 20;

const STARS_PER_ROW = 5;

interface Props {
    earnedCount: number;
    slotCount: number;
    size: number;
}

/** Stars in rows of five, as on a hand, with the unearned slots in gray. */
export function StarRows({earnedCount, slotCount, size}: Props) {
    const slotIndexes = Array.from({length: slotCount}, (_, index) => index);
    const gap = {gap: size * 0.12};

    return (
        <View style={gap}>
            {chunkItems(slotIndexes, STARS_PER_ROW).map(row => (
                <View key={row[0]} style={[styles.row, gap]}>
                    {row.map(index => (
                        <Artwork key={index} name="star" size={size} isGray={index >= earnedCount} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
