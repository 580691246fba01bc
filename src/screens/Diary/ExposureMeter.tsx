import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';
import {isTaste} from '../../entities/diary/exposures';
import type {Award} from '../../entities/types';
import {brandColors, radius} from '../../styles/tokens';

const SEGMENT_COUNT = 10;

/** Fills toward ten tries: tastes in full color, then looks, smells and touches in a paler one. */
export function ExposureMeter({exposures}: {exposures: Award[]}) {
    const styles = useStyles();
    const tasteCount = exposures.filter(isTaste).length;

    return (
        <View aria-hidden style={styles.meter}>
            {Array.from({length: SEGMENT_COUNT}, (_, index) => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        index < exposures.length && styles.exploration,
                        index < tasteCount && styles.taste,
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    meter: {flexDirection: 'row', gap: 3, marginVertical: 3},
    segment: {flex: 1, height: 9, borderRadius: radius.round, backgroundColor: colors.track},
    exploration: {backgroundColor: colors.chartSecondary},
    taste: {backgroundColor: brandColors.leaf},
}));
