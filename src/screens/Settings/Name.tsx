import * as v from 'valibot';
import {ActionFooter} from '../../components/ActionFooter';
import {FormField} from '../../components/FormField';
import {Intro} from '../../components/Intro';
import {ScrollScreen} from '../../components/Screen';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import {useAction} from '../../hooks/useAction';
import {useServices, useUser} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useGuardedForm} from '../../hooks/useGuardedForm';

const nameSchema = v.object({name: createTextSchema(MAX_TEXT_LENGTHS.displayName, 'Please enter a name')});

export function EditName() {
    const {account} = useServices();
    const {closeModal} = useNavigation();
    const {control, handleSubmit} = useGuardedForm(nameSchema, {name: useUser().displayName});
    const save = useAction(({name}: {name: string}) => account.renameAccount(name).then(closeModal));

    return (
        <ScrollScreen footer={<ActionFooter label="Save" action={save} onPress={handleSubmit(save.runAction)} />}>
            <Intro
                picture="wave"
                title="What do they call you?"
                message="Your name appears on the crates you pack, and beside your notes."
            />
            <FormField
                control={control}
                name="name"
                label="Name"
                placeholder="Mum, Grandad, Sam…"
                autoCapitalize="words"
            />
        </ScrollScreen>
    );
}
