import {valibotResolver} from '@hookform/resolvers/valibot';
import {type DefaultValues, type FieldValues, useForm, type UseFormReturn} from 'react-hook-form';
import type {GenericSchema} from 'valibot';
import {useDiscardGuard} from './useScreen';

/** A form that `schema` validates, and whose screen asks before it discards changes. */
export function useGuardedForm<Input extends FieldValues, Output>(
    schema: GenericSchema<Input, Output>,
    defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
    const form = useForm<Input, unknown, Output>({resolver: valibotResolver(schema), defaultValues});
    useDiscardGuard(form.formState.isDirty);
    return form;
}
