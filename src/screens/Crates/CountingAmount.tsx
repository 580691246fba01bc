import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {StarRows} from '../../components/StarRows';
import {formatAmount} from '../../entities/currency';
import type {Currency} from '../../entities/types';
import {useFeedback} from '../../hooks/useFeedback';
import {spacing} from '../../styles/tokens';
import {COUNT_START_MS} from './timeline';

const MAX_POINT_STEP_COUNT = 10;
/** Stars come slowly enough to be counted aloud. */
const STEP_DURATIONS_MS: Record<Currency, number> = {points: 60, stars: 320};

interface Props {
    amount: number;
    currency: Currency;
    isSkipped: boolean;
}

/** Counts up from 0: points in a quick run, stars one by one. */
export function CountingAmount({amount, currency, isSkipped}: Props) {
    const playFeedback = useFeedback();
    const [step, setStep] = useState(0);
    const stepCount = currency === 'stars' ? amount : Math.min(amount, MAX_POINT_STEP_COUNT);
    const shownAmount = isSkipped ? amount : Math.round((amount * step) / stepCount);

    useEffect(() => {
        if (isSkipped || step >= stepCount) {
            return;
        }
        const timer = setTimeout(
            () => {
                playFeedback('selection', 'count');
                setStep(step + 1);
            },
            step === 0 ? COUNT_START_MS : STEP_DURATIONS_MS[currency],
        );
        return () => clearTimeout(timer);
    }, [isSkipped, step, stepCount, currency, playFeedback]);

    return (
        <View accessible aria-label={`You earned ${formatAmount(amount, currency)}`} style={styles.amount}>
            {currency === 'stars' ? (
                <StarRows earnedCount={shownAmount} slotCount={amount} size={amount > 5 ? 36 : 52} />
            ) : (
                <Amount amount={shownAmount} currency={currency} sign="+" variant="hero" tone="white" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({amount: {paddingTop: spacing.sm}});
