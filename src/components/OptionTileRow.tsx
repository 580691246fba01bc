import {View} from 'react-native';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {spacing} from '../styles/tokens';
import {Grid} from './Grid';
import {OptionTile} from './OptionTile';

export interface PictureOption<Value> {
    value: Value;
    label: string;
    imageName: string;
}

interface Props<Value> {
    options: readonly PictureOption<Value>[];
    value: Value | null;
    onSelect: (value: Value) => void;
    role?: 'radio' | 'tab';
}

export function OptionTileRow<Value extends string>({options, value, onSelect, role = 'radio'}: Props<Value>) {
    const columnCount = useIsNarrowScreen() && options.length > 4 ? 3 : options.length;

    return (
        <View role={role === 'tab' ? 'tablist' : 'radiogroup'}>
            <Grid columnCount={columnCount} gap={spacing.xs}>
                {options.map(option => (
                    <OptionTile
                        key={option.value}
                        role={role}
                        label={option.label}
                        imageName={option.imageName}
                        isSelected={option.value === value}
                        onPress={() => onSelect(option.value)}
                    />
                ))}
            </Grid>
        </View>
    );
}
