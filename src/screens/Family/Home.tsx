import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {FamilyList} from '../../components/FamilyList';
import {FirstExplorerState} from '../../components/FirstExplorerState';
import {LoadScreen} from '../../components/LoadScreen';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TextButton} from '../../components/TextButton';
import {groupByFamily, rankSiblings} from '../../entities/families';
import {useAppState} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useBarButton} from '../../hooks/useScreen';
import {ChildCard} from './ChildCard';
import {Leaderboards} from './Leaderboards';
import {NameNotice} from './NameNotice';
import {SyncNotices} from './SyncNotices';

const VIEW_OPTIONS = [
    {value: 'explorers', label: 'Explorers'},
    {value: 'leaderboard', label: 'Leaderboard'},
] as const;

export function Home() {
    const hasLoaded = useAppState(state => state.sync.hasLoaded);
    const {openScreen} = useNavigation();
    const children = useAppState(state => state.children);
    const [view, setView] = useState<'explorers' | 'leaderboard'>('explorers');
    useBarButton(() => openScreen('Children/New', {}));

    if (!hasLoaded) {
        return <LoadScreen />;
    }
    if (children.length === 0) {
        return (
            <FirstExplorerState
                title="Add your first explorer"
                message="Each child gets their own badges, quests and rewards."
            />
        );
    }

    const rankedFamilies = groupByFamily(children).filter(
        family => rankSiblings(family.children, family.id).length > 0,
    );
    const hasLeaderboard = rankedFamilies.length > 0;
    const header = (
        <>
            <SyncNotices />
            <NameNotice />
            {hasLeaderboard && <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />}
        </>
    );

    return (
        <Screen
            footer={<Button label="Award a badge" icon={Plus} onPress={() => openScreen('Awards/PickChild', {})} />}>
            {hasLeaderboard && view === 'leaderboard' ? (
                <Leaderboards families={rankedFamilies} header={header} />
            ) : (
                <FamilyList
                    header={header}
                    renderChild={child => <ChildCard child={child} />}
                    footer={
                        <TextButton label="I have an invitation" onPress={() => openScreen('Sharing/Accept', {})} />
                    }
                />
            )}
        </Screen>
    );
}
