import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {BadgeBrowser} from '../../components/badges/BadgeBrowser';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadScreen} from '../../components/LoadScreen';
import {PictureButton} from '../../components/PictureButton';
import {Screen} from '../../components/Screen';
import type {TagContent} from '../../components/Tag';
import {isCustomBadge} from '../../entities/catalog';
import type {Badge} from '../../entities/types';
import {listFamilyBadges} from '../../entities/visibility';
import {useAppState, useCatalog, useUser} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';

export function BadgeList() {
    const hasLoaded = useAppState(state => state.sync.hasLoaded);
    const {openScreen} = useNavigation();
    const {familyId} = useUser();
    const catalog = useCatalog();
    const now = useNow();
    const [query, setQuery] = useState('');
    const badges = useMemo(() => listFamilyBadges(familyId, catalog, now), [familyId, catalog, now]);
    const openStudio = () => openScreen('Badges/New', {});

    function getTag(badge: Badge): TagContent | undefined {
        return isCustomBadge(badge)
            ? {label: badge.creatorFamilyId === familyId ? 'Yours' : 'Added', color: 'crate'}
            : undefined;
    }

    if (!hasLoaded) {
        return <LoadScreen />;
    }
    return (
        <Screen>
            <BadgeBrowser
                badges={badges}
                query={query}
                onQueryChange={setQuery}
                getTag={getTag}
                onPick={badge => openScreen('Badges/Show', {badgeId: badge.id})}
                header={
                    <View style={layout.equalRow}>
                        <PictureButton label="Make a badge" imageName="palette" imageSize={40} onPress={openStudio} />
                        <PictureButton
                            label="Redeem a code"
                            imageName="reward-ticket"
                            imageSize={40}
                            onPress={() => openScreen('Badges/Redeem', {})}
                        />
                    </View>
                }
                emptyState={
                    <EmptyState
                        picture="magnifier"
                        title="No badge for that yet"
                        message="You could be the one to design it.">
                        <Button label="Open the Studio" onPress={openStudio} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
