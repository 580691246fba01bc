import {formatAllergens} from '../entities/allergens';
import {describeOtherExclusions} from '../entities/diets';
import type {Child} from '../entities/types';
import {useCatalog} from '../hooks/useApp';
import {Notice} from './Notice';

/** Also names single foods, because an allergy outside the 14, such as kiwi, is stored as an excluded food. */
export function AllergenBanner({child}: {child: Child}) {
    const catalog = useCatalog();

    return (
        <>
            {child.excludedAllergens.length > 0 && (
                <Notice
                    tone="danger"
                    message={`${child.name} is allergic to ${formatAllergens(child.excludedAllergens)}`}
                />
            )}
            <Notice tone="warning" message={describeOtherExclusions(child, catalog)} />
        </>
    );
}
