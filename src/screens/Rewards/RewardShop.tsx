import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenList} from '../../components/ScreenList';
import {canManageChild} from '../../entities/permissions';
import {listShopRewards} from '../../entities/rewards';
import {useAppState, useIsChildMode} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {selectRewards} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import type {ChildListProps} from '../../components/ChildListProps';
import {ArchivedRewards} from './ArchivedRewards';
import {RewardCard} from './RewardCard';

export function RewardShop({child, header}: ChildListProps) {
    const {openScreen} = useNavigation();
    const rewards = useAppState(state => selectRewards(state, child.id));
    const canEdit = !useIsChildMode() && canManageChild(child);

    const editingTools = (
        <View style={layout.stack}>
            <Button
                label="Make a reward together"
                icon={Plus}
                variant="secondary"
                onPress={() => openScreen('Rewards/New', {childId: child.id})}
            />
            <ArchivedRewards rewards={rewards.filter(reward => reward.archived)} />
        </View>
    );

    return (
        <ScreenList
            data={listShopRewards(rewards)}
            keyExtractor={reward => reward.id}
            renderItem={({item}) => (
                <View style={layout.listItem}>
                    <RewardCard reward={item} child={child} canEdit={canEdit} />
                </View>
            )}
            ListHeaderComponent={<View style={layout.listHeader}>{header}</View>}
            ListEmptyComponent={
                <EmptyState
                    picture="gift"
                    title="No rewards yet"
                    message={
                        canEdit
                            ? `Ask ${child.name} what's worth saving up for.`
                            : 'Ask a parent to add something to save up for.'
                    }
                />
            }
            ListFooterComponent={canEdit ? editingTools : null}
        />
    );
}
