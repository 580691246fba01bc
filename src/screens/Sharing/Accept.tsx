import {useState} from 'react';
import {Button} from '../../components/Button';
import {CodeField} from '../../components/CodeField';
import {Intro} from '../../components/Intro';
import {ScrollScreen} from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {useRouter, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import type {RouteProps} from '../../navigation/routeProps';
import {selectChild} from '../../services/store/selectors';

export function AcceptInvitation({inviteCode}: RouteProps['Sharing/Accept']) {
    const {memberships, store} = useServices();
    const router = useRouter();
    const {closeModal} = useNavigation();
    const [code, setCode] = useState(inviteCode ?? '');

    const accept = useAction(async () => {
        const {childId} = await memberships.acceptInvitation(code);
        const childName = selectChild(store.getState(), childId)?.name ?? 'A new explorer';
        router.setToast({message: `${childName} is now in your Family tab`});
        await closeModal();
    });

    return (
        <ScrollScreen
            footer={<Button label="Accept invitation" isLoading={accept.isPending} onPress={accept.runAction} />}>
            <Intro
                picture="handshake"
                title="Join an explorer's team"
                message={
                    inviteCode
                        ? 'A parent has shared a child with you.'
                        : "Type or paste the code from the parent's invitation."
                }
            />
            <CodeField
                label="Invitation code"
                characterCount={12}
                code={code}
                onChange={setCode}
                onSubmit={accept.runAction}
                action={accept}
            />
        </ScrollScreen>
    );
}
