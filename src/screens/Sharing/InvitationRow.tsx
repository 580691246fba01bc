import {View} from 'react-native';
import {PictureCircle} from '../../components/PictureCircle';
import {RowContent} from '../../components/RowContent';
import {TextButton} from '../../components/TextButton';
import {getCalendarDate} from '../../entities/calendarDate';
import {formatDate} from '../../entities/dates';
import type {Membership} from '../../entities/types';
import {useToastedAction} from '../../hooks/useAction';
import {useRouter, useServices} from '../../hooks/useApp';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import {ROLE_DETAILS} from './roles';

function describeExpiry({expiresAt}: Membership, now: Date): string {
    const expiry = new Date(expiresAt ?? 0);
    return expiry > now ? `Valid until ${formatDate(getCalendarDate(expiry), 'd LLL')}` : 'Expired';
}

export function InvitationRow({invitation}: {invitation: Membership}) {
    const {memberships} = useServices();
    const router = useRouter();
    const runWithToast = useToastedAction();
    const runIfConfirmed = useConfirmedAction();
    const now = useNow();
    const email = invitation.email ?? 'Invitation';

    async function resendInvitation() {
        await memberships.resendInvitation(invitation.id);
        router.setToast({message: `We've sent a new invitation to ${email}`});
    }

    function withdrawInvitation() {
        const confirmation = {
            title: 'Withdraw this invitation?',
            message: 'Its link and code will stop working.',
            confirmLabel: 'Withdraw',
        };
        return runIfConfirmed(confirmation, () => memberships.revokeMembership(invitation));
    }

    return (
        <View>
            <RowContent
                title={email}
                subtitle={`${ROLE_DETAILS[invitation.role].label} · ${describeExpiry(invitation, now)}`}
                leading={<PictureCircle imageName="envelope" size={44} />}
            />
            <View style={layout.trailingRow}>
                <TextButton
                    label="Resend"
                    accessibilityLabel={`Resend to ${email}`}
                    onPress={() => runWithToast(resendInvitation)}
                />
                <TextButton
                    label="Withdraw"
                    accessibilityLabel={`Withdraw from ${email}`}
                    isDestructive
                    onPress={withdrawInvitation}
                />
            </View>
        </View>
    );
}
