import type {ComponentProps} from 'react';
import type {Action} from '../hooks/useAction';
import {Button} from './Button';
import {Notice} from './Notice';

interface Props extends Omit<ComponentProps<typeof Button>, 'isLoading'> {
    action: Pick<Action<never>, 'isPending' | 'errorMessage'>;
}

/** A screen's main button, with the progress and the failure of its action. */
export function ActionFooter({action, ...buttonProps}: Props) {
    return (
        <>
            <Notice tone="danger" message={action.errorMessage} />
            <Button {...buttonProps} isLoading={action.isPending} />
        </>
    );
}
