import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {AllergenBanner} from '../../components/AllergenBanner';
import {Button} from '../../components/Button';
import {CrateBanner} from '../../components/CrateBanner';
import {ExcludedCrateNotice} from '../../components/ExcludedCrateNotice';
import {LoadState} from '../../components/LoadState';
import {OptionTileRow} from '../../components/OptionTileRow';
import {Screen, ScrollScreen} from '../../components/Screen';
import {canManageChild} from '../../entities/permissions';
import {useChild, useHistory} from '../../hooks/useChild';
import {useHandOver} from '../../hooks/useHandOver';
import {useNavigation} from '../../hooks/useNavigation';
import {useBarButton} from '../../hooks/useScreen';
import type {ChildProps} from '../../navigation/routeProps';
import {HistoryList} from '../Diary/HistoryList';
import {RewardShop} from '../Rewards/RewardShop';
import {BadgeCollection} from './BadgeCollection';
import {ProfileCard} from './ProfileCard';
import {QuestList} from './QuestList';

const SECTION_OPTIONS = [
    {value: 'badges', label: 'Badges', imageName: 'medal'},
    {value: 'quests', label: 'Quests', imageName: 'map'},
    {value: 'rewards', label: 'Rewards', imageName: 'gift'},
    {value: 'history', label: 'History', imageName: 'open-book'},
] as const;

const SECTION_LISTS = {badges: BadgeCollection, quests: QuestList, rewards: RewardShop, history: HistoryList};

export function ShowChild({childId}: ChildProps) {
    const {openScreen} = useNavigation();
    const {handToChild} = useHandOver(childId);
    const child = useChild(childId);
    const {isLoaded} = useHistory(childId);
    const [section, setSection] = useState<keyof typeof SECTION_LISTS>('badges');
    useBarButton(() => openScreen('Children/Manage', {childId}));

    if (!isLoaded) {
        return (
            <ScrollScreen>
                <ProfileCard child={child} />
                <LoadState />
            </ScrollScreen>
        );
    }

    const SectionContent = SECTION_LISTS[section];
    return (
        <Screen footer={<Button label={`Hand to ${child.name}`} icon={Lock} onPress={() => handToChild(false)} />}>
            <SectionContent
                child={child}
                header={
                    <>
                        <ProfileCard child={child} />
                        {!canManageChild(child) && <AllergenBanner child={child} />}
                        <ExcludedCrateNotice child={child} />
                        <CrateBanner child={child} />
                        <OptionTileRow role="tab" options={SECTION_OPTIONS} value={section} onSelect={setSection} />
                    </>
                }
            />
        </Screen>
    );
}
