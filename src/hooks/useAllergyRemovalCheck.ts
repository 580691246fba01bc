import {formatAllergens} from '../entities/allergens';
import type {Allergen} from '../entities/types';
import {useServices} from './useApp';

/** Returns a function that resolves to whether saving may go on. It asks only when an allergen was unticked. */
export function useAllergyRemovalCheck(childName: string): (before: Allergen[], after: Allergen[]) => Promise<boolean> {
    const {dialogs} = useServices().device;

    return async (before, after) => {
        const removedAllergens = before.filter(allergen => !after.includes(allergen));
        return (
            removedAllergens.length === 0 ||
            dialogs.confirmAction({
                title: 'Remove this allergy?',
                message: `Foods with ${formatAllergens(removedAllergens)} will be suggested to ${childName} again.`,
                confirmLabel: 'Remove',
                isDestructive: true,
            })
        );
    };
}
