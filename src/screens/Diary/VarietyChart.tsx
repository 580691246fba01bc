import {StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import type {Progress} from '../../entities/diary/progress';
import {CATEGORY_LABELS, getCategoryImageName} from '../../entities/foodCategories';
import {formatCount} from '../../entities/wording';
import {layout} from '../../styles/layout';

export function VarietyChart({variety}: Pick<Progress, 'variety'>) {
    const maximum = Math.max(1, ...variety.map(({foodCount}) => foodCount));

    return (
        <Card>
            <Section title="Variety" hint="Different foods tried">
                {variety.map(({category, foodCount}) => (
                    <View
                        key={category}
                        accessible
                        aria-label={`${CATEGORY_LABELS[category]}: ${formatCount(foodCount, 'food')}`}
                        style={layout.tightRow}>
                        <Artwork name={getCategoryImageName(category)} size={24} />
                        <Text variant="label" style={styles.category}>
                            {CATEGORY_LABELS[category]}
                        </Text>
                        <ProgressBar label={CATEGORY_LABELS[category]} value={foodCount} maximum={maximum} />
                        <Text variant="label" tone="secondary" style={styles.count}>
                            {foodCount}
                        </Text>
                    </View>
                ))}
            </Section>
        </Card>
    );
}

const styles = StyleSheet.create({category: {width: 72}, count: {minWidth: 24, textAlign: 'right'}});
