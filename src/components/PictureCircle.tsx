import {useTheme} from '@rneui/themed';
import {View} from 'react-native';
import {layout} from '../styles/layout';
import {Artwork} from './Artwork';

export function PictureCircle({imageName, size}: {imageName: string; size: number}) {
    const backgroundColor = useTheme().theme.colors.halo;

    return (
        <View style={[layout.centered, {width: size, height: size, borderRadius: size / 2, backgroundColor}]}>
            <Artwork name={imageName} size={size * 0.62} />
        </View>
    );
}
