import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CodeText} from '../../components/CodeText';
import {Intro} from '../../components/Intro';
import {ScrollScreen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {Invitation} from '../../entities/types';
import {useToastedAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useCloseButton} from '../../hooks/useScreen';
import type {ChildProps} from '../../navigation/routeProps';
import {InvitationForm} from './InvitationForm';

export function InviteMember({childId}: ChildProps) {
    const {shareSheet} = useServices().device;
    const {closeModal} = useNavigation();
    const runWithToast = useToastedAction();
    const child = useChild(childId);
    const [invitation, setInvitation] = useState<Invitation | null>(null);
    useCloseButton(invitation !== null);

    if (!invitation) {
        return <InvitationForm child={child} onInvite={setInvitation} />;
    }
    const {email, inviteCode, inviteUrl} = invitation;
    const shareText = `Join ${child.name} in Nibblecrate with the code ${inviteCode}, or open ${inviteUrl}`;

    return (
        <ScrollScreen footer={<Button label="Done" onPress={closeModal} />}>
            <Intro
                picture="envelope"
                title="Invitation sent"
                message={`We've emailed a link and this code to ${email}.`}
            />
            <Card>
                <CodeText code={inviteCode} />
                <Text variant="caption" tone="secondary" isCentered>
                    It works once, within 7 days, for whoever has it.
                </Text>
                <Button
                    label="Share the code"
                    icon={Share}
                    variant="secondary"
                    onPress={() => runWithToast(() => shareSheet.shareText(shareText))}
                />
            </Card>
        </ScrollScreen>
    );
}
