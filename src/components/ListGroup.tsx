import {Divider} from '@rneui/themed';
import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles/tokens';
import {Card} from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({children}: {children: ReactNode}) {
    return (
        <Card style={styles.card}>
            {Children.map(Children.toArray(children), (row, index) => (
                <Fragment>
                    {index > 0 && <Divider width={1} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 0, paddingHorizontal: spacing.lg}});
