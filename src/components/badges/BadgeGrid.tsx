import {Fragment, type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import type {BadgeSection} from '../../entities/badgeSections';
import {chunkItems} from '../../entities/lists';
import type {Badge} from '../../entities/types';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {Grid} from '../Grid';
import {ScreenList} from '../ScreenList';
import {Text} from '../Text';
import {TextButton} from '../TextButton';

type Row = {key: string; section: BadgeSection} & (
    {type: 'title' | 'limited' | 'expander'} | {type: 'tiles'; badges: Badge[]}
);

interface Props {
    sections: BadgeSection[];
    renderTile: (badge: Badge) => ReactNode;
    /** Draws the limited editions, in place of their tiles. */
    renderLimitedBadges?: (badges: Badge[]) => ReactNode;
    renderTitleAccessory?: (section: BadgeSection) => ReactNode;
    header?: ReactElement;
    emptyState?: ReactElement;
}

function buildRows(section: BadgeSection, columnCount: number, isExpanded: boolean): Row[] {
    const {key, badges, previewCount = badges.length} = section;
    const tileRows = chunkItems(badges, columnCount).map((rowBadges, index): Row => ({
        type: 'tiles',
        key: `${key} ${index}`,
        section,
        badges: rowBadges,
    }));
    const shownRows = isExpanded ? tileRows : tileRows.slice(0, Math.ceil(previewCount / columnCount));
    const expanderRows: Row[] =
        shownRows.length < tileRows.length ? [{type: 'expander', key: `${key} more`, section}] : [];
    return [{type: 'title', key, section}, ...shownRows, ...expanderRows];
}

export function BadgeGrid(props: Props) {
    const {sections, renderTile, renderLimitedBadges, renderTitleAccessory, header, emptyState} = props;
    const columnCount = useIsNarrowScreen() ? 3 : 4;
    const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
    const rows = sections.flatMap((section): Row[] =>
        section.key === 'limited' && renderLimitedBadges
            ? [{type: 'limited', key: section.key, section}]
            : buildRows(section, columnCount, expandedKeys.includes(section.key)),
    );

    function renderRow(row: Row): ReactNode {
        const {key, title, badges} = row.section;
        switch (row.type) {
            case 'limited':
                return renderLimitedBadges?.(badges);
            case 'expander':
                return (
                    <TextButton
                        label={`Show all ${badges.length}`}
                        accessibilityLabel={`Show all ${badges.length}: ${title}`}
                        onPress={() => setExpandedKeys([...expandedKeys, key])}
                    />
                );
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
                            {title}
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
