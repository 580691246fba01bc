import {useController} from 'react-hook-form';
import * as v from 'valibot';
import {ActionFooter} from '../../components/ActionFooter';
import {ChildAvatar} from '../../components/ChildAvatar';
import {EMAIL_FIELD_PROPS} from '../../components/emailFieldProps';
import {FormField} from '../../components/FormField';
import {Intro} from '../../components/Intro';
import {OptionTileRow} from '../../components/OptionTileRow';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {emailSchema} from '../../entities/email';
import type {Child, Invitation} from '../../entities/types';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';
import {useGuardedForm} from '../../hooks/useGuardedForm';
import {ROLE_DETAILS} from './roles';

const ROLES = ['carer', 'owner'] as const;
const ROLE_OPTIONS = ROLES.map(value => ({value, ...ROLE_DETAILS[value]}));

const invitationSchema = v.object({email: emailSchema, role: v.picklist(ROLES)});

export function InvitationForm({child, onInvite}: {child: Child; onInvite: (invitation: Invitation) => void}) {
    const {memberships} = useServices();
    const {control, handleSubmit} = useGuardedForm(invitationSchema, {email: '', role: 'carer'});
    const role = useController({control, name: 'role'}).field;

    const invite = useAction(async (values: v.InferOutput<typeof invitationSchema>) => {
        onInvite(await memberships.inviteMember({childId: child.id, ...values}));
    });

    return (
        <ScrollScreen
            footer={<ActionFooter label="Send invitation" action={invite} onPress={handleSubmit(invite.runAction)} />}>
            <Intro
                picture={<ChildAvatar avatarColor={child.avatarColor} size={80} />}
                title={`Share ${child.name}`}
                message="They'll see only this child."
            />
            <FormField control={control} name="email" label="Their email address" {...EMAIL_FIELD_PROPS} />
            <Section title="Their role">
                <OptionTileRow options={ROLE_OPTIONS} value={role.value} onSelect={role.onChange} />
                <Text tone="secondary">{ROLE_DETAILS[role.value].description}</Text>
            </Section>
        </ScrollScreen>
    );
}
