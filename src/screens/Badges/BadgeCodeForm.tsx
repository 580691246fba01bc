import {useEffect, useEffectEvent, useState} from 'react';
import {Button} from '../../components/Button';
import {CodeField} from '../../components/CodeField';
import {ScrollScreen} from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {BadgeScanner} from './BadgeScanner';

interface Props {
    /** A code from a link, which is looked up at once. */
    linkedCode: string | undefined;
    onSubmit: (shareCode: string) => Promise<void>;
}

export function BadgeCodeForm({linkedCode, onSubmit}: Props) {
    const [code, setCode] = useState('');
    const lookup = useAction(onSubmit);

    function submitCode(shareCode: string) {
        setCode(shareCode);
        return lookup.runAction(shareCode);
    }

    const submitLinkedCode = useEffectEvent(submitCode);
    useEffect(() => {
        if (linkedCode !== undefined) {
            submitLinkedCode(linkedCode);
        }
    }, [linkedCode]);

    return (
        <ScrollScreen
            footer={<Button label="Find badge" isLoading={lookup.isPending} onPress={() => submitCode(code)} />}>
            <BadgeScanner onCode={submitCode} />
            <CodeField
                label="Badge code"
                characterCount={8}
                code={code}
                onChange={setCode}
                onSubmit={() => submitCode(code)}
                action={lookup}
            />
        </ScrollScreen>
    );
}
