import {Skeleton} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {radius} from '../styles/tokens';
import {Card} from './Card';

const CARD_COUNT = 3;

export function LoadingCards() {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={layout.stack}>
            {Array.from({length: CARD_COUNT}, (_, index) => (
                <Card key={index}>
                    <View style={layout.row}>
                        <Skeleton width={56} height={56} style={styles.block} />
                        <View style={[layout.fill, layout.tightStack]}>
                            <Skeleton width="50%" height={20} style={styles.block} />
                            <Skeleton width="75%" height={12} style={styles.block} />
                        </View>
                    </View>
                    <Skeleton height={44} style={styles.block} />
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({block: {borderRadius: radius.control}});
