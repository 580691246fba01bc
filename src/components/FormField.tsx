import {type Control, type FieldPathByValue, type FieldValues, useController} from 'react-hook-form';
import {Section} from './Section';
import {TextField, type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    hint?: string;
}

/** A titled text field bound to a react-hook-form value and its error. */
export function FormField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
    const {control, name, hint, ...fieldProps} = props;
    const {field, fieldState} = useController({control, name});

    return (
        <Section title={fieldProps.label} hint={hint}>
            <TextField
                ref={field.ref}
                value={field.value}
                onChangeText={field.onChange}
                errorMessage={fieldState.error?.message}
                {...fieldProps}
            />
        </Section>
    );
}
