import UserPlus from 'lucide-react-native/icons/user-plus';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {canManageChild} from '../../entities/permissions';
import {useAppState} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import type {ChildProps} from '../../navigation/routeProps';
import {selectMemberships} from '../../services/store/selectors';
import {InvitationRow} from './InvitationRow';
import {MemberRow} from './MemberRow';

export function MemberList({childId}: ChildProps) {
    const {openScreen} = useNavigation();
    const child = useChild(childId);
    const memberships = useAppState(state => selectMemberships(state, childId));
    const members = memberships.filter(({status}) => status === 'active');
    const invitations = memberships.filter(({status}) => status === 'invited');

    return (
        <ScrollScreen
            footer={
                canManageChild(child) && (
                    <Button
                        label="Invite someone"
                        icon={UserPlus}
                        onPress={() => openScreen('Sharing/Invite', {childId})}
                    />
                )
            }>
            <Section title="Members">
                <ListGroup>
                    {members.map(member => (
                        <MemberRow key={member.id} member={member} child={child} />
                    ))}
                </ListGroup>
            </Section>
            {invitations.length > 0 && (
                <Section title="Invited">
                    <ListGroup>
                        {invitations.map(invitation => (
                            <InvitationRow key={invitation.id} invitation={invitation} />
                        ))}
                    </ListGroup>
                </Section>
            )}
            {members.length + invitations.length === 1 && (
                <EmptyState
                    picture="handshake"
                    title="It takes a village"
                    message={`Invite a co-parent, a grandparent or a therapist, and ${child.name}’s tries count wherever they happen.`}
                />
            )}
        </ScrollScreen>
    );
}
