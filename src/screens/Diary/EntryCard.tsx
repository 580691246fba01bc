import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {type PressHandler, Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';

interface Props {
    picture?: ReactNode;
    title: string;
    caption: string;
    trailing?: ReactNode;
    /** Further lines below the caption. */
    children?: ReactNode;
    onPress: PressHandler;
}

export function EntryCard({picture, title, caption, trailing, children, onPress}: Props) {
    return (
        <Touchable onPress={onPress}>
            <Card style={layout.row}>
                {picture}
                <View style={layout.fill}>
                    <Text variant="heading">{title}</Text>
                    <Text variant="caption" tone="secondary">
                        {caption}
                    </Text>
                    {children}
                </View>
                {trailing}
            </Card>
        </Touchable>
    );
}
