import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadScreen} from '../../components/LoadScreen';
import {ScrollScreen} from '../../components/Screen';
import {useAppState, useIsChildMode, useRouter} from '../../hooks/useApp';

/** Replaces a screen whose child was deleted, or is no longer shared. */
export function ChildUnavailable() {
    const hasLoaded = useAppState(state => state.sync.hasLoaded);
    const router = useRouter();
    const isChildMode = useIsChildMode();
    const leaveButton = <Button label="Ask a grown-up" onPress={() => router.showModal('ChildMode/Leave', {})} />;

    if (!hasLoaded) {
        return <LoadScreen footer={isChildMode && leaveButton} />;
    }
    return (
        <ScrollScreen>
            <EmptyState
                picture="compass"
                title="This explorer has moved on"
                message="Their profile was removed, or isn't shared with this account any more.">
                {isChildMode ? leaveButton : <Button label="Back to Family" onPress={() => router.showRoot()} />}
            </EmptyState>
        </ScrollScreen>
    );
}
