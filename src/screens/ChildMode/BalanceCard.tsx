import {StyleSheet} from 'react-native';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {MAX_COUNTABLE_STARS, StarRows} from '../../components/StarRows';
import {Text} from '../../components/Text';
import {formatAmount} from '../../entities/currency';
import type {Child} from '../../entities/types';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';

const SLOTS_PER_FRAME = 10;

/** Stars fill frames of ten, as on a school counting card. */
export function BalanceCard({child: {balance, currency}}: {child: Child}) {
    const starSize = useIsNarrowScreen() ? 32 : 42;
    const slotCount = Math.max(1, Math.ceil(balance / SLOTS_PER_FRAME)) * SLOTS_PER_FRAME;

    return (
        <Card accessible aria-label={`You have ${formatAmount(balance, currency)}`} style={styles.card}>
            {currency === 'stars' && balance <= MAX_COUNTABLE_STARS ? (
                <>
                    <StarRows earnedCount={balance} slotCount={slotCount} size={starSize} />
                    <Text variant="hero">{balance}</Text>
                </>
            ) : (
                <Amount amount={balance} currency={currency} variant="hero" />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({card: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly'}});
