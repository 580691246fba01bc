import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {formatNumber} from '../../entities/currency';
import type {Progress} from '../../entities/diary/progress';
import {layout} from '../../styles/layout';
import {radius, spacing, tints} from '../../styles/tokens';

export function ProgressFigures({progress}: {progress: Progress}) {
    const {exposureCount, newFoodCount, likedFoodCount} = progress;
    const figures = [
        {value: exposureCount, label: exposureCount === 1 ? 'try' : 'tries', backgroundColor: tints.vegetables},
        {value: newFoodCount, label: newFoodCount === 1 ? 'new food' : 'new foods', backgroundColor: tints.grains},
        {value: likedFoodCount, label: 'now liked', backgroundColor: tints.fruit},
    ];

    return (
        <View style={layout.equalRow}>
            {figures.map(({value, label, backgroundColor}) => (
                <View
                    key={label}
                    accessible
                    aria-label={`${value} ${label}`}
                    style={[styles.figure, {backgroundColor}]}>
                    <Text variant="display" tone="ink" numberOfLines={1} adjustsFontSizeToFit>
                        {formatNumber(value)}
                    </Text>
                    <Text variant="smallLabel" tone="ink">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({figure: {flex: 1, padding: spacing.md, borderRadius: radius.control}});
