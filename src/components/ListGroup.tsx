import {Divider, useTheme} from '@rneui/themed';
import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles/tokens';
import {Card} from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({children}: {children: ReactNode}) {
    const {colors} = useTheme().theme;

    return (
        <Card style={styles.card}>
            {Children.map(Children.toArray(children), (row, index) => (
                <Fragment>
                    {index > 0 && <Divider width={1} color={colors.border} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 0, paddingHorizontal: spacing.lg}});
