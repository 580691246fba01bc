import {useTheme} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';
import {brandColors, radius} from '../styles/tokens';

interface Props {
    label: string;
    value: number;
    maximum: number;
    color?: string;
    trackColor?: string;
}

/** Fills the free width of a row. */
export function ProgressBar({label, value, maximum, color = brandColors.leaf, trackColor}: Props) {
    const {colors} = useTheme().theme;
    const clampedValue = Math.min(value, maximum);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={maximum}
            aria-valuenow={clampedValue}
            style={[styles.track, {backgroundColor: trackColor ?? colors.track}]}>
            <View style={[styles.fill, {flex: clampedValue, backgroundColor: color}]} />
            <View style={{flex: maximum - clampedValue}} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {flex: 1, flexDirection: 'row', height: 12, borderRadius: radius.round, overflow: 'hidden'},
    fill: {borderRadius: radius.round},
});
