import {findExcludedCrate} from '../entities/awardAdvice';
import type {Child} from '../entities/types';
import {useCatalog} from '../hooks/useApp';
import {useLedgerSummary} from '../hooks/useChild';
import {useNavigation} from '../hooks/useNavigation';
import {Notice} from './Notice';

export function ExcludedCrateNotice({child}: {child: Child}) {
    const {openScreen} = useNavigation();
    const award = findExcludedCrate(useLedgerSummary(child.id).sealedAwards, child, useCatalog());

    return (
        award && (
            <Notice
                tone="warning"
                message={`A sealed crate holds a food that is now left out for ${child.name}.`}
                action={{
                    label: 'Review',
                    onPress: () => openScreen('Awards/Show', {childId: child.id, awardId: award.id}),
                }}
            />
        )
    );
}
