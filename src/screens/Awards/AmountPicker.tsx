import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Artwork} from '../../components/Artwork';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatAmount, MAX_BASE_AMOUNT} from '../../entities/currency';
import type {Currency} from '../../entities/types';
import {spacing} from '../../styles/tokens';

const POINT_PRESETS = [5, 10, 20, 50, 100];

interface Props {
    amount: number;
    onChange: (amount: number) => void;
}

function PointsPicker({amount, onChange}: Props) {
    return (
        <>
            <View style={styles.stepper}>
                <IconButton
                    label="One point fewer"
                    icon={Minus}
                    size={54}
                    isDisabled={amount <= 1}
                    onPress={() => onChange(amount - 1)}
                />
                <Amount amount={amount} currency="points" variant="hero" />
                <IconButton
                    label="One point more"
                    icon={Plus}
                    size={54}
                    isDisabled={amount >= MAX_BASE_AMOUNT.points}
                    onPress={() => onChange(amount + 1)}
                />
            </View>
            <View role="radiogroup" style={styles.choices}>
                {POINT_PRESETS.map(preset => (
                    <Chip
                        key={preset}
                        label={String(preset)}
                        accessibilityLabel={formatAmount(preset, 'points')}
                        isSelected={preset === amount}
                        onPress={() => onChange(preset)}
                    />
                ))}
            </View>
        </>
    );
}

function StarsPicker({amount, onChange}: Props) {
    const starCounts = Array.from({length: MAX_BASE_AMOUNT.stars}, (_, index) => index + 1);

    return (
        <>
            <View role="radiogroup" style={styles.choices}>
                {starCounts.map(starCount => (
                    <Touchable
                        key={starCount}
                        role="radio"
                        aria-label={formatAmount(starCount, 'stars')}
                        aria-checked={starCount === amount}
                        onPress={() => onChange(starCount)}>
                        <Artwork name="star" size={48} isGray={starCount > amount} />
                    </Touchable>
                ))}
            </View>
            <Text variant="heading" isCentered>
                {formatAmount(amount, 'stars')}
            </Text>
        </>
    );
}

export function AmountPicker({currency, ...pickerProps}: Props & {currency: Currency}) {
    return <Card>{currency === 'points' ? <PointsPicker {...pickerProps} /> : <StarsPicker {...pickerProps} />}</Card>;
}

const styles = StyleSheet.create({
    stepper: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
    choices: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs},
});
