import {View} from 'react-native';
import {InitialsAvatar} from '../../components/InitialsAvatar';
import {RowContent} from '../../components/RowContent';
import {TextButton} from '../../components/TextButton';
import {canRevokeMembership} from '../../entities/permissions';
import type {Child, Membership} from '../../entities/types';
import {useServices, useUser} from '../../hooks/useApp';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {ROLE_DETAILS} from './roles';

export function MemberRow({member, child}: {member: Membership; child: Child}) {
    const {memberships} = useServices();
    const runIfConfirmed = useConfirmedAction();
    const isNarrowScreen = useIsNarrowScreen();
    const isCurrentUser = useUser().id === member.userId;
    const name = member.displayName ?? 'Member';
    const roleLabel = member.isFamilyOwner ? 'Parent' : ROLE_DETAILS[member.role].label;

    function revokeMember() {
        const message = `They'll lose access to ${child.name} straight away. What they logged stays in the diary.`;
        return runIfConfirmed({title: `Remove ${name}?`, message, confirmLabel: 'Remove'}, () =>
            memberships.revokeMembership(member),
        );
    }

    const removeButton = !isCurrentUser && canRevokeMembership(child, member) && (
        <TextButton label="Remove" accessibilityLabel={`Remove ${name}`} isDestructive onPress={revokeMember} />
    );

    return (
        <View>
            <RowContent
                title={isCurrentUser ? `${name} (you)` : name}
                subtitle={member.email === null ? roleLabel : `${roleLabel}\n${member.email}`}
                leading={<InitialsAvatar name={name} size={44} />}>
                {!isNarrowScreen && removeButton}
            </RowContent>
            {isNarrowScreen && <View style={layout.trailingRow}>{removeButton}</View>}
        </View>
    );
}
