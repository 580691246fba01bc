import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';
import {layout} from '../styles/layout';
import {radius, sizes, spacing} from '../styles/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
    options: readonly {value: Value; label: string}[];
    value: Value;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({options, value, onChange}: Props<Value>) {
    const styles = useStyles();

    return (
        <View role="tablist" style={styles.track}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}>
                        <View style={[layout.centered, styles.thumb, isSelected && styles.selectedThumb]}>
                            <Text variant="label" tone={isSelected ? 'default' : 'secondary'} isCentered>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    track: {flexDirection: 'row', borderRadius: radius.small + spacing.xs, backgroundColor: colors.track},
    segment: {flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs},
    thumb: {flexGrow: 1, borderRadius: radius.small},
    selectedThumb: {backgroundColor: colors.raised},
}));
