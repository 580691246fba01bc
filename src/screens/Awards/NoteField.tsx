import {type Control, useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {countCodePoints, MAX_TEXT_LENGTHS} from '../../entities/text';
import {spacing} from '../../styles/tokens';
import type {DiaryValues} from './useDiaryForm';

export function NoteField({control, placeholder}: {control: Control<DiaryValues>; placeholder: string}) {
    const {field, fieldState} = useController({control, name: 'note'});
    const length = countCodePoints(field.value);

    return (
        <TextField
            ref={field.ref}
            label="Note"
            placeholder={placeholder}
            multiline
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            trailing={
                <Text
                    variant="caption"
                    tone={length > MAX_TEXT_LENGTHS.note ? 'danger' : 'secondary'}
                    style={styles.counter}>
                    {length} / {MAX_TEXT_LENGTHS.note}
                </Text>
            }
        />
    );
}

const styles = StyleSheet.create({
    counter: {alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
