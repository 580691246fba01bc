import {useTheme} from '@rneui/themed';
import Delete from 'lucide-react-native/icons/delete';
import {View} from 'react-native';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/tokens';
import {Grid} from '../Grid';
import {RaisedSurface} from '../RaisedSurface';
import {Text} from '../Text';
import {TextButton} from '../TextButton';
import {type PressHandler, Touchable} from '../Touchable';

interface Props {
    isDisabled: boolean;
    onDigit: (digit: string) => void;
    onDelete: () => void;
    onForgot?: PressHandler;
}

export function Keypad({isDisabled, onDigit, onDelete, onForgot}: Props) {
    const {colors} = useTheme().theme;
    const height = useIsShortScreen() ? sizes.touchTarget : 60;

    function renderKey(digit: string) {
        return (
            <RaisedSurface
                key={digit}
                label={digit}
                variant="secondary"
                isDisabled={isDisabled}
                onPress={() => onDigit(digit)}
                style={layout.fill}
                faceStyle={{height}}>
                {color => (
                    <Text variant="title" style={{color}}>
                        {digit}
                    </Text>
                )}
            </RaisedSurface>
        );
    }

    return (
        <Grid columnCount={3}>
            {Array.from('123456789', renderKey)}
            <View style={[layout.fill, layout.centered]}>
                {onForgot && <TextButton label="Forgot PIN" onPress={onForgot} />}
            </View>
            {renderKey('0')}
            <Touchable aria-label="Delete digit" onPress={onDelete} style={[layout.fill, layout.centered]}>
                <Delete size={28} color={colors.text} />
            </Touchable>
        </Grid>
    );
}
