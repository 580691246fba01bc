import {StyleSheet, View} from 'react-native';
import {getBadgeLabel} from '../../entities/badgeSections';
import type {Badge, Rarity} from '../../entities/types';
import {useCatalog} from '../../hooks/useApp';
import {spacing} from '../../styles/tokens';
import {Tag, type TagContent} from '../Tag';
import {Text} from '../Text';
import {type PressHandler, Touchable} from '../Touchable';
import {BadgeMedal} from './BadgeMedal';

export const TARGET_TAG: TagContent = {label: 'Target', color: 'target'};

interface Props {
    badge: Badge;
    onPress: PressHandler;
    rarity?: Rarity;
    isEarned?: boolean;
    tag?: TagContent;
    /** What the picture says beyond the name, for screen readers. */
    status?: string;
}

export function BadgeTile({badge, onPress, rarity, isEarned = true, tag, status}: Props) {
    const label = getBadgeLabel(badge, useCatalog());

    return (
        <Touchable aria-label={status ? `${label}, ${status}` : label} onPress={onPress} style={styles.tile}>
            <View>
                <BadgeMedal badge={badge} size={74} rarity={rarity} isEarned={isEarned} />
                {tag && <Tag {...tag} style={styles.tag} />}
            </View>
            <Text
                variant="smallLabel"
                tone={isEarned ? 'default' : 'secondary'}
                isCentered
                numberOfLines={label.includes(' ') ? 2 : 1}
                adjustsFontSizeToFit>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {flex: 1, alignItems: 'center', gap: spacing.sm},
    tag: {position: 'absolute', top: -2, right: -spacing.xs},
});
