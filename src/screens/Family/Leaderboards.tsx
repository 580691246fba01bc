import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ScreenList} from '../../components/ScreenList';
import {Text} from '../../components/Text';
import type {Family} from '../../entities/families';
import {layout} from '../../styles/layout';
import {Leaderboard} from './Leaderboard';

/** One leaderboard a family: children of different families are never ranked together. */
export function Leaderboards({families, header}: {families: Family[]; header: ReactNode}) {
    return (
        <ScreenList
            data={families}
            keyExtractor={family => family.id}
            ListHeaderComponent={<View style={layout.listHeader}>{header}</View>}
            renderItem={({item: family}) => (
                <View style={layout.listHeader}>
                    {(families.length > 1 || !family.isOwn) && (
                        <Text variant="heading" role="heading">
                            {family.title}
                        </Text>
                    )}
                    <Leaderboard familyId={family.id} />
                </View>
            )}
        />
    );
}
