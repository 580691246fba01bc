import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import * as v from 'valibot';
import {ActionFooter} from '../../components/ActionFooter';
import {FormField} from '../../components/FormField';
import {Intro} from '../../components/Intro';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/Screen';
import {canDeleteChild} from '../../entities/permissions';
import {normalizeText} from '../../entities/text';
import {formatList} from '../../entities/wording';
import {useAction} from '../../hooks/useAction';
import {useAppState, useServices} from '../../hooks/useApp';

const resolver = valibotResolver(
    v.object({
        confirmation: v.pipe(
            v.string(),
            v.check(text => normalizeText(text) === 'delete', 'Please type the word DELETE'),
        ),
    }),
);

export function DeleteAccount() {
    const {account} = useServices();
    const childNames = useAppState(state => formatList(state.children.filter(canDeleteChild).map(child => child.name)));
    const {control, handleSubmit} = useForm({resolver, defaultValues: {confirmation: ''}});
    const deletion = useAction(() => account.deleteAccount());

    return (
        <ScrollScreen
            footer={
                <ActionFooter
                    label="Delete my account"
                    variant="danger"
                    action={deletion}
                    onPress={handleSubmit(deletion.runAction)}
                />
            }>
            <Intro
                picture="wave"
                title="This can't be undone"
                message="Your account, your family and the pictures you uploaded will be deleted. Children that others shared with you keep their history."
            />
            {childNames !== '' && (
                <Notice
                    tone="danger"
                    message={`The badges, rewards and diary of ${childNames} will be gone for everyone.`}
                />
            )}
            <FormField
                control={control}
                name="confirmation"
                label="Type DELETE to confirm"
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </ScrollScreen>
    );
}
