import {useTheme} from '@rneui/themed';
import {View} from 'react-native';
import CrateBody from '../../../assets/svg/crate-body.svg';
import {Artwork} from '../../components/Artwork';

/** Positions and sizes are fractions of the illustration's diameter. */
const PICTURES = [
    {name: 'broccoli', left: 0.13, top: 0.17, size: 0.36},
    {name: 'carrot', left: 0.48, top: 0.13, size: 0.38},
    {name: 'strawberry', left: 0.39, top: 0.28, size: 0.23},
    {name: 'sparkles', left: 0.4, top: 0.01, size: 0.13},
    {name: 'blueberry', left: -0.04, top: 0.14, size: 0.16},
    {name: 'cheese', left: 0.89, top: 0.38, size: 0.16},
];

/** The mascot, brimming with food. */
export function FullCrate({diameter}: {diameter: number}) {
    const backgroundColor = useTheme().theme.colors.halo;

    function getPosition(left: number, top: number) {
        return {position: 'absolute', left: left * diameter, top: top * diameter} as const;
    }

    return (
        <View aria-hidden style={{width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor}}>
            {PICTURES.map(({name, left, top, size}) => (
                <Artwork key={name} name={name} size={size * diameter} style={getPosition(left, top)} />
            ))}
            <CrateBody width={0.74 * diameter} height={0.525 * diameter} style={getPosition(0.13, 0.45)} />
        </View>
    );
}
