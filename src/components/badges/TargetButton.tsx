import Check from 'lucide-react-native/icons/check';
import type {Child} from '../../entities/types';
import {useIsChildMode, useServices} from '../../hooks/useApp';
import {useOptimisticToggle} from '../../hooks/useOptimisticToggle';
import {Button} from '../Button';

interface Props {
    child: Child;
    badgeId: string;
    isCompact?: boolean;
}

/** Makes a badge the child's target, or clears it. */
export function TargetButton({child, badgeId, isCompact = false}: Props) {
    const {children} = useServices();
    const selectedLabel = useIsChildMode() ? 'My target' : 'Target';
    const [isTarget, setIsTarget] = useOptimisticToggle(child.targetBadgeId === badgeId, shouldTarget =>
        children.setTargetBadge(child.id, shouldTarget ? badgeId : null),
    );

    if (isTarget) {
        return (
            <Button
                label={selectedLabel}
                icon={Check}
                variant="selected"
                isCompact={isCompact}
                onPress={() => setIsTarget(false)}
            />
        );
    }
    return (
        <Button
            label="Aim for this"
            variant={isCompact ? 'secondary' : 'primary'}
            isCompact={isCompact}
            onPress={() => setIsTarget(true)}
        />
    );
}
