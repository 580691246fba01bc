import {Switch, useTheme} from '@rneui/themed';
import {brandColors} from '../styles/tokens';
import {RowContent, type RowContentProps} from './RowContent';

interface Props extends Omit<RowContentProps, 'children'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...contentProps}: Props) {
    const {colors} = useTheme().theme;

    return (
        <RowContent {...contentProps}>
            <Switch
                accessibilityLabel={contentProps.title}
                value={value}
                onValueChange={onChange}
                thumbColor={brandColors.white}
                trackColor={{true: brandColors.leaf, false: colors.textSecondary}}
            />
        </RowContent>
    );
}
