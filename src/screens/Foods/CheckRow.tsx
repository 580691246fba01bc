import {useTheme} from '@rneui/themed';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet} from 'react-native';
import {RowContent, type RowContentProps} from '../../components/RowContent';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../styles/tokens';

interface Props extends Pick<RowContentProps, 'title' | 'subtitle' | 'imageName'> {
    isChecked: boolean;
    onPress: () => void;
}

export function CheckRow({isChecked, onPress, ...contentProps}: Props) {
    const {colors} = useTheme().theme;

    return (
        <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
            <RowContent {...contentProps}>
                {isChecked ? (
                    <SquareCheck size={26} color={colors.danger} />
                ) : (
                    <Square size={26} color={colors.textSecondary} />
                )}
            </RowContent>
        </Touchable>
    );
}

const styles = StyleSheet.create({row: {paddingLeft: spacing.lg}});
