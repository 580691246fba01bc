import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FirstSyncGate} from '../../components/FirstSyncGate';
import {ScrollScreen} from '../../components/Screen';
import {useIsChildMode, useRouter} from '../../hooks/useApp';

/** Replaces a screen whose child was deleted, or is no longer shared. */
export function ChildUnavailable() {
    const router = useRouter();
    const isChildMode = useIsChildMode();

    return (
        <FirstSyncGate>
            <ScrollScreen>
                <EmptyState
                    picture="compass"
                    title="This explorer has moved on"
                    message="Their profile was removed, or isn't shared with this account any more.">
                    {isChildMode ? (
                        <Button label="Ask a grown-up" onPress={() => router.showModal('ChildMode/Leave', {})} />
                    ) : (
                        <Button label="Back to Family" onPress={() => router.showRoot()} />
                    )}
                </EmptyState>
            </ScrollScreen>
        </FirstSyncGate>
    );
}
