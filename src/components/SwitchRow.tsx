import {Switch} from '@rneui/themed';
import {brandColors} from '../styles/tokens';
import {RowContent, type RowContentProps} from './RowContent';

interface Props extends Omit<RowContentProps, 'children'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...contentProps}: Props) {
    return (
        <RowContent {...contentProps}>
            <Switch
                aria-label={contentProps.title}
                value={value}
                onValueChange={onChange}
                trackColor={{true: brandColors.leafLight}}
            />
        </RowContent>
    );
}
