import {ChildAvatar} from '../../components/ChildAvatar';
import {ExcludedCrateNotice} from '../../components/ExcludedCrateNotice';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SwitchRow} from '../../components/SwitchRow';
import {canDeleteChild, canLeaveChild, canManageChild} from '../../entities/permissions';
import {describeHiddenCount, formatCount} from '../../entities/wording';
import {useAppState, useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useOptimisticToggle} from '../../hooks/useOptimisticToggle';
import type {ChildProps} from '../../navigation/routeProps';
import {selectMemberships} from '../../services/store/selectors';

export function ManageChild({childId}: ChildProps) {
    const {children, memberships} = useServices();
    const {openScreen, popToRoot} = useNavigation();
    const runIfConfirmed = useConfirmedAction();
    const child = useChild(childId);
    const memberCount = useAppState(
        state => selectMemberships(state, childId).filter(({status}) => status === 'active').length,
    );
    const [hasCleanPlate, setHasCleanPlate] = useOptimisticToggle(child.cleanPlateEnabled, cleanPlateEnabled =>
        children.updateChild(childId, {cleanPlateEnabled}),
    );
    const [hasLeaderboard, setHasLeaderboard] = useOptimisticToggle(child.leaderboardEnabled, leaderboardEnabled =>
        children.updateChild(childId, {leaderboardEnabled}),
    );

    function deleteChild() {
        const message = "Their badges, balance, rewards and diary will be gone for everyone. This can't be undone.";
        return runIfConfirmed({title: `Delete ${child.name}?`, message, confirmLabel: 'Delete'}, () =>
            children.deleteChild(childId).then(popToRoot),
        );
    }

    function leaveChild() {
        const message = "You won't see them again without a new invitation. What you logged stays in their diary.";
        return runIfConfirmed({title: `Leave ${child.name}’s profile?`, message, confirmLabel: 'Leave'}, () =>
            memberships.leaveChild(childId).then(popToRoot),
        );
    }

    return (
        <ScrollScreen>
            <ExcludedCrateNotice child={child} />
            <ListGroup>
                {canManageChild(child) && (
                    <ListRow
                        title="Edit profile"
                        leading={<ChildAvatar avatarColor={child.avatarColor} size={30} />}
                        onPress={() => openScreen('Children/Edit', {childId})}
                    />
                )}
                <ListRow
                    title="Food settings"
                    imageName="category-vegetables"
                    value={describeHiddenCount(child.hiddenFoodIds.length)}
                    onPress={() => openScreen('Foods/Settings', {childId})}
                />
                <ListRow
                    title="Sharing"
                    imageName="handshake"
                    value={memberCount > 1 ? formatCount(memberCount, 'person', 'people') : 'Just you'}
                    onPress={() => openScreen('Sharing/List', {childId})}
                />
                <ListRow
                    title="Progress and export"
                    imageName="chart"
                    onPress={() => openScreen('Diary/Progress', {childId})}
                />
            </ListGroup>
            {canManageChild(child) && (
                <Section title="Keep it gentle" hint="Pressure backfires for some children">
                    <ListGroup>
                        <SwitchRow
                            title="Clean plate badge"
                            imageName="clean-plate"
                            value={hasCleanPlate}
                            onChange={setHasCleanPlate}
                        />
                        <SwitchRow
                            title="Leaderboard"
                            imageName="trophy"
                            value={hasLeaderboard}
                            onChange={setHasLeaderboard}
                        />
                    </ListGroup>
                </Section>
            )}
            <ListGroup>
                {canDeleteChild(child) && (
                    <ListRow title={`Delete ${child.name}`} isDestructive onPress={deleteChild} />
                )}
                {canLeaveChild(child) && <ListRow title="Leave this profile" isDestructive onPress={leaveChild} />}
            </ListGroup>
        </ScrollScreen>
    );
}
