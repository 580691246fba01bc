import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {useAppState} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {FailedOperationCard} from './FailedOperationCard';

export function FailedOperations() {
    const {closeScreen} = useNavigation();
    const failedOperations = useAppState(state => state.failedOperations);

    return (
        <ScrollScreen>
            {failedOperations.map(operation => (
                <FailedOperationCard key={operation.id} operation={operation} />
            ))}
            {failedOperations.length === 0 && (
                <EmptyState picture="sparkles" title="All sorted" message="Nothing is waiting for you here.">
                    <Button label="Back to Family" onPress={closeScreen} />
                </EmptyState>
            )}
        </ScrollScreen>
    );
}
