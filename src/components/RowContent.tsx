import {ListItem} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../styles/tokens';
import {Artwork} from './Artwork';
import {Text} from './Text';

export interface RowContentProps {
    title: string;
    subtitle?: string;
    imageName?: string;
    /** Drawn before the title, where `imageName` does not suffice. */
    leading?: ReactNode;
    isDestructive?: boolean;
    children?: ReactNode;
}

/** The layout of a list row: picture, title and subtitle, then `children`. */
export function RowContent({title, subtitle, imageName, leading, isDestructive = false, children}: RowContentProps) {
    return (
        <ListItem pad={spacing.md} containerStyle={styles.row}>
            {imageName === undefined ? leading : <Artwork name={imageName} size={30} />}
            <ListItem.Content style={styles.texts}>
                <Text variant="strong" tone={isDestructive ? 'danger' : 'default'}>
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text variant="caption" tone="secondary">
                        {subtitle}
                    </Text>
                )}
            </ListItem.Content>
            {children}
        </ListItem>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.button,
        paddingHorizontal: 0,
        paddingVertical: spacing.sm,
        backgroundColor: 'transparent',
    },
    texts: {alignItems: 'stretch'},
});
