import {useTheme} from '@rneui/themed';
import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {PictureSquare} from '../../components/PictureSquare';
import {ProgressBar} from '../../components/ProgressBar';
import {MAX_COUNTABLE_STARS, StarRows} from '../../components/StarRows';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatAmount} from '../../entities/currency';
import type {Child, Reward} from '../../entities/types';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {brandColors, radius, spacing} from '../../styles/tokens';
import {RedeemButton} from './RedeemButton';

interface Props {
    reward: Reward;
    child: Child;
}

function CostAndSavings({reward: {cost, title}, child: {balance, currency}}: Props) {
    if (currency === 'stars' && cost <= MAX_COUNTABLE_STARS) {
        return (
            <View accessible aria-label={formatAmount(cost, currency)} style={layout.tightRow}>
                <StarRows earnedCount={balance} slotCount={cost} size={22} />
                <Text variant="subheading">{cost}</Text>
            </View>
        );
    }
    return (
        <View style={layout.tightRow}>
            <Amount amount={cost} currency={currency} variant="subheading" />
            {balance < cost && (
                <ProgressBar label={`Saved for ${title}`} value={balance} maximum={cost} color={brandColors.accent} />
            )}
        </View>
    );
}

export function RewardCard({reward, child, canEdit}: Props & {canEdit: boolean}) {
    const {colors} = useTheme().theme;
    const {openScreen} = useNavigation();
    const isOneRow = !useIsNarrowScreen();
    const summaryStyle = [layout.row, isOneRow && layout.fill];

    const summary = (
        <>
            <View>
                <PictureSquare imageName={reward.imageName} size={60} />
                {canEdit && (
                    <View style={[styles.editMark, {backgroundColor: colors.surface}]}>
                        <Pencil size={14} color={colors.textSecondary} />
                    </View>
                )}
            </View>
            <View style={layout.fill}>
                <Text variant="heading">{reward.title}</Text>
                <CostAndSavings reward={reward} child={child} />
            </View>
        </>
    );

    return (
        <Card style={isOneRow && layout.row}>
            {canEdit ? (
                <Touchable
                    aria-label={`Edit ${reward.title}, ${formatAmount(reward.cost, child.currency)}`}
                    onPress={() => openScreen('Rewards/Edit', {childId: child.id, rewardId: reward.id})}
                    style={summaryStyle}>
                    {summary}
                </Touchable>
            ) : (
                <View style={summaryStyle}>{summary}</View>
            )}
            <RedeemButton reward={reward} child={child} />
        </Card>
    );
}

const styles = StyleSheet.create({
    editMark: {
        position: 'absolute',
        right: -spacing.xs,
        bottom: -spacing.xs,
        padding: spacing.xs,
        borderRadius: radius.round,
    },
});
