import {useTheme} from '@rneui/themed';
import X from 'lucide-react-native/icons/x';
import {type Control, Controller, useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import {PlainIconButton} from '../../components/PlainIconButton';
import {Section} from '../../components/Section';
import {TextButton} from '../../components/TextButton';
import {TextField} from '../../components/TextField';
import {layout} from '../../styles/layout';
import {type BadgeValues, MAX_FACT_COUNT} from './badgeSchema';

export function FactFields({control}: {control: Control<BadgeValues>}) {
    const {colors} = useTheme().theme;
    const {fields, append, remove} = useFieldArray({control, name: 'facts'});

    return (
        <Section title="Fun facts" hint={`Up to ${MAX_FACT_COUNT}. Each crate reveals one`}>
            {fields.map(({id}, index) => (
                <View key={id} style={layout.tightRow}>
                    <View style={layout.fill}>
                        <Controller
                            control={control}
                            name={`facts.${index}.text`}
                            render={({field, fieldState}) => (
                                <TextField
                                    ref={field.ref}
                                    label={`Fact ${index + 1}`}
                                    placeholder="Something that makes them say “wow”"
                                    multiline
                                    value={field.value}
                                    onChangeText={field.onChange}
                                    errorMessage={fieldState.error?.message}
                                />
                            )}
                        />
                    </View>
                    {fields.length > 1 && (
                        <PlainIconButton
                            label={`Remove fact ${index + 1}`}
                            icon={X}
                            color={colors.textSecondary}
                            onPress={() => remove(index)}
                        />
                    )}
                </View>
            ))}
            {fields.length < MAX_FACT_COUNT && (
                <TextButton label="Add another fact" onPress={() => append({text: ''})} />
            )}
        </Section>
    );
}
