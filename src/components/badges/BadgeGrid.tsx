import {Fragment, type ReactElement, type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import type {BadgeSection} from '../../entities/badgeSections';
import {chunkItems} from '../../entities/lists';
import type {Badge} from '../../entities/types';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {Grid} from '../Grid';
import {ScreenList} from '../ScreenList';
import {Text} from '../Text';

type Row =
    | {type: 'title'; key: string; section: BadgeSection}
    | {type: 'tiles'; key: string; badges: Badge[]}
    | {type: 'banner'; key: string; badge: Badge};

interface Props {
    sections: BadgeSection[];
    renderTile: (badge: Badge) => ReactNode;
    /** Draws limited editions at full width, in place of tiles. */
    renderLimitedBanner?: (badge: Badge) => ReactNode;
    renderTitleAccessory?: (section: BadgeSection) => ReactNode;
    header?: ReactElement;
    emptyState?: ReactElement;
}

function buildRows(section: BadgeSection, columnCount: number, hasBanners: boolean): Row[] {
    if (section.key === 'limited' && hasBanners) {
        return section.badges.map(badge => ({type: 'banner', key: badge.id, badge}));
    }
    const tileRows = chunkItems(section.badges, columnCount).map((badges, index): Row => ({
        type: 'tiles',
        key: `${section.key} ${index}`,
        badges,
    }));
    return [{type: 'title', key: section.key, section}, ...tileRows];
}

export function BadgeGrid({
    sections,
    renderTile,
    renderLimitedBanner,
    renderTitleAccessory,
    header,
    emptyState,
}: Props) {
    const columnCount = useIsNarrowScreen() ? 3 : 4;
    const hasBanners = renderLimitedBanner !== undefined;
    const rows = useMemo(
        () => sections.flatMap(section => buildRows(section, columnCount, hasBanners)),
        [sections, columnCount, hasBanners],
    );

    function renderRow(row: Row): ReactNode {
        switch (row.type) {
            case 'banner':
                return renderLimitedBanner?.(row.badge);
            case 'tiles':
                return (
                    <Grid columnCount={columnCount}>
                        {row.badges.map((badge, index) => (
                            // Keyed by column, so that a recycled row reuses its tiles.
                            <Fragment key={index}>{renderTile(badge)}</Fragment>
                        ))}
                    </Grid>
                );
            case 'title':
                return (
                    <View style={layout.row}>
                        <Text variant="heading" role="heading" style={layout.shrink}>
                            {row.section.title}
                        </Text>
                        {renderTitleAccessory?.(row.section)}
                    </View>
                );
        }
    }

    return (
        <ScreenList
            data={rows}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            renderItem={({item}) => <View style={layout.listItem}>{renderRow(item)}</View>}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
        />
    );
}
