import {useTheme} from '@rneui/themed';
import {View} from 'react-native';
import {Crate} from '../components/Crate';
import {layout} from '../styles/layout';

/** Continues the native launch screen until the session is restored. */
export function Launch() {
    const backgroundColor = useTheme().theme.colors.background;

    return (
        <View style={[layout.fill, layout.centered, {backgroundColor}]}>
            <Crate width={160} />
        </View>
    );
}
