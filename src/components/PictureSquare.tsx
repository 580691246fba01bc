import {View} from 'react-native';
import {layout} from '../styles/layout';
import {tints} from '../styles/tokens';
import {Artwork} from './Artwork';

interface Props {
    imageName: string;
    size: number;
    backgroundColor?: string;
}

export function PictureSquare({imageName, size, backgroundColor = tints.grains}: Props) {
    return (
        <View style={[layout.centered, {width: size, height: size, borderRadius: size * 0.34, backgroundColor}]}>
            <Artwork name={imageName} size={size * 0.72} />
        </View>
    );
}
