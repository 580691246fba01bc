import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatAmount, formatNumber} from '../entities/currency';
import type {Currency} from '../entities/types';
import {spacing, typography} from '../styles/tokens';
import {Artwork} from './Artwork';
import {Text} from './Text';

export const CURRENCY_IMAGE_NAMES: Record<Currency, string> = {points: 'coin', stars: 'star'};

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> {
    amount: number;
    currency: Currency;
    sign?: '+' | '−' | '';
}

export function Amount({amount, currency, sign = '', variant = 'heading', tone}: Props) {
    return (
        <View accessible role="img" aria-label={sign + formatAmount(amount, currency)} style={styles.amount}>
            <Artwork name={CURRENCY_IMAGE_NAMES[currency]} size={typography[variant].fontSize * 1.1} />
            <Text variant={variant} tone={tone}>
                {sign + formatNumber(amount)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({amount: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs}});
