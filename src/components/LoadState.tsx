import {useAction} from '../hooks/useAction';
import {useAppState, useServices} from '../hooks/useApp';
import {describeError} from '../services/describeError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {LoadingCards} from './LoadingCards';

/** Stands in for data that has never been pulled: a skeleton, or the reason why it is not coming. */
export function LoadState() {
    const isOnline = useAppState(state => state.isOnline);
    const syncError = useAppState(state => state.sync.error);
    const retry = useAction(useServices().sync.refreshData);

    if (isOnline && !syncError) {
        return <LoadingCards />;
    }
    return (
        <EmptyState
            picture="cloud"
            title="Nothing to show yet"
            message={isOnline ? describeError(syncError) : 'Connect once, and this will work without signal too.'}>
            <Button label="Try again" isLoading={retry.isPending} onPress={retry.runAction} />
        </EmptyState>
    );
}
