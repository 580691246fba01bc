import type {ReactNode} from 'react';
import {View} from 'react-native';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {Text} from '../../components/Text';
import type {Badge, Rarity} from '../../entities/types';
import {layout} from '../../styles/layout';

interface Props {
    badge: Badge;
    caption: string;
    rarity?: Rarity;
    children?: ReactNode;
}

export function AwardHeading({badge, caption, rarity, children}: Props) {
    return (
        <View style={layout.row}>
            <BadgeMedal badge={badge} size={76} rarity={rarity} />
            <View style={layout.fill}>
                <Text variant="title" role="heading">
                    {badge.name}
                </Text>
                <Text variant="caption" tone="secondary">
                    {caption}
                </Text>
                {children}
            </View>
        </View>
    );
}
