import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import * as v from 'valibot';
import {ActionFooter} from '../../components/ActionFooter';
import {EMAIL_FIELD_PROPS} from '../../components/emailFieldProps';
import {FormField} from '../../components/FormField';
import {Intro} from '../../components/Intro';
import {ScrollScreen} from '../../components/Screen';
import {emailSchema} from '../../entities/email';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';

const resolver = valibotResolver(v.object({email: emailSchema}));

export function EnterEmail() {
    const {session} = useServices();
    const {openScreen} = useNavigation();
    const {control, handleSubmit} = useForm({resolver, defaultValues: {email: ''}});

    const sendLink = useAction(async ({email}: {email: string}) => {
        await session.requestEmailCode(email);
        await openScreen('Auth/Code', {email});
    });
    const submitForm = () => handleSubmit(sendLink.runAction)();

    return (
        <ScrollScreen footer={<ActionFooter label="Send the link" action={sendLink} onPress={submitForm} />}>
            <Intro picture="envelope" title="No password needed" message="We'll email you a link that signs you in." />
            <FormField
                control={control}
                name="email"
                label="Email address"
                {...EMAIL_FIELD_PROPS}
                autoComplete="email"
                autoFocus
                returnKeyType="send"
                onSubmitEditing={submitForm}
            />
        </ScrollScreen>
    );
}
