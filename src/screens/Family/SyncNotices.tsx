import {Notice} from '../../components/Notice';
import {formatCount} from '../../entities/wording';
import {useAppState, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {describeError} from '../../services/describeError';

export function SyncNotices() {
    const {sync} = useServices();
    const {openScreen} = useNavigation();
    const failedCount = useAppState(state => state.failedOperations.length);
    const syncError = useAppState(state => (state.isOnline ? state.sync.error : null));

    return (
        <>
            {failedCount > 0 && (
                <Notice
                    tone="danger"
                    message={`${formatCount(failedCount, 'change')} couldn't be saved`}
                    action={{label: 'Review', onPress: () => openScreen('Family/FailedOperations', {})}}
                />
            )}
            {syncError && (
                <Notice
                    tone="warning"
                    message={describeError(syncError)}
                    action={{label: 'Retry', onPress: sync.refreshData}}
                />
            )}
        </>
    );
}
