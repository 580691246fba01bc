import {Intro} from '../../components/Intro';
import {PinPrompt} from '../../components/pin/PinPrompt';
import {useServices} from '../../hooks/useApp';

export function LeaveChildMode() {
    const {childMode} = useServices();

    return (
        <PinPrompt onSubmit={pin => childMode.leaveChildMode(pin)}>
            <Intro picture="lock" title="Grown-ups only" message="Enter your PIN to take the phone back." />
        </PinPrompt>
    );
}
