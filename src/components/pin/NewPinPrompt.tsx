import {useState} from 'react';
import {Intro} from '../Intro';
import {PinEntry} from './PinEntry';

interface Props {
    title: string;
    onSubmit: (pin: string) => Promise<unknown>;
}

/** Takes a new PIN twice. */
export function NewPinPrompt({title, onSubmit}: Props) {
    const [firstPin, setFirstPin] = useState<string>();
    const [hasMismatch, setHasMismatch] = useState(false);

    async function handlePin(pin: string) {
        setHasMismatch(firstPin !== undefined && pin !== firstPin);
        if (firstPin === undefined) {
            setFirstPin(pin);
        } else if (pin === firstPin) {
            await onSubmit(pin);
        } else {
            setFirstPin(undefined);
        }
    }

    return (
        <PinEntry onSubmit={handlePin} warning={hasMismatch ? "Those didn't match. Let's start again." : undefined}>
            {firstPin === undefined ? (
                <Intro picture="lock" title={title} message="Four digits that only the grown-ups know." />
            ) : (
                <Intro picture="key" title="Once more" message="Enter the same four digits again." />
            )}
        </PinEntry>
    );
}
