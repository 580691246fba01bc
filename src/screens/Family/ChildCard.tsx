import {makeStyles} from '@rneui/themed';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {ChildAvatar} from '../../components/ChildAvatar';
import {CrateBanner} from '../../components/CrateBanner';
import {ExcludedCrateNotice} from '../../components/ExcludedCrateNotice';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatAmount} from '../../entities/currency';
import {canManageChild} from '../../entities/permissions';
import type {Child} from '../../entities/types';
import {useFoodsTriedCaption, useLedgerSummary} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {brandColors, radius, spacing} from '../../styles/tokens';
import {RecentBadges} from './RecentBadges';

export function ChildCard({child}: {child: Child}) {
    const styles = useStyles();
    const {openScreen} = useNavigation();
    const isNarrowScreen = useIsNarrowScreen();
    const {sealedAwards} = useLedgerSummary(child.id);
    const caption = useFoodsTriedCaption(child.id);
    const balance = <Amount amount={child.balance} currency={child.currency} variant="title" />;

    return (
        <Card testID="childCard">
            <View style={layout.row}>
                <Touchable
                    aria-label={`${child.name}, ${formatAmount(child.balance, child.currency)}`}
                    onPress={() => openScreen('Children/Show', {childId: child.id})}
                    style={[layout.row, layout.fill]}>
                    <View>
                        <ChildAvatar avatarColor={child.avatarColor} size={56} />
                        {sealedAwards.length > 0 && <View testID="crateDot" style={styles.crateDot} />}
                    </View>
                    <View style={layout.fill}>
                        <Text variant="title" numberOfLines={2}>
                            {child.name}
                        </Text>
                        {isNarrowScreen ? (
                            balance
                        ) : (
                            <Text variant="caption" tone="secondary">
                                {caption}
                            </Text>
                        )}
                    </View>
                    {!isNarrowScreen && balance}
                </Touchable>
                <IconButton
                    label={`Award ${child.name} a badge`}
                    icon={Plus}
                    variant="primary"
                    onPress={() => openScreen('Awards/PickBadge', {childId: child.id})}
                />
            </View>
            <ExcludedCrateNotice child={child} />
            <CrateBanner child={child} />
            {canManageChild(child) && <RecentBadges child={child} />}
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    crateDot: {
        position: 'absolute',
        top: -spacing.xs,
        right: -spacing.xs,
        width: 18,
        height: 18,
        borderRadius: radius.round,
        borderWidth: 3,
        borderColor: colors.surface,
        backgroundColor: brandColors.alert,
    },
}));
