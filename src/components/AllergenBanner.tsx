import {formatAllergens} from '../entities/allergens';
import type {Child} from '../entities/types';
import {Notice} from './Notice';

export function AllergenBanner({child}: {child: Child}) {
    if (child.excludedAllergens.length === 0) {
        return null;
    }
    return (
        <Notice tone="danger" message={`${child.name} is allergic to ${formatAllergens(child.excludedAllergens)}`} />
    );
}
