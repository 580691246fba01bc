import {useState} from 'react';
import {ALLERGEN_DETAILS, ALLERGENS} from '../entities/allergens';
import {toggleItem} from '../entities/lists';
import type {Allergen} from '../entities/types';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {Grid} from './Grid';
import {OptionTile} from './OptionTile';

interface Props {
    allergens: Allergen[];
    onChange: (allergens: Allergen[]) => void;
    /** False when the ticks describe a food rather than what a child avoids. */
    isExclusion?: boolean;
}

/** Two rows of the most common allergens, which expand to all 14. */
export function AllergenGrid({allergens, onChange, isExclusion = true}: Props) {
    const columnCount = useIsNarrowScreen() ? 3 : 4;
    const commonAllergens = ALLERGENS.slice(0, 2 * columnCount - 1);
    const [isExpanded, setIsExpanded] = useState(allergens.some(allergen => !commonAllergens.includes(allergen)));

    return (
        <Grid columnCount={columnCount}>
            {(isExpanded ? ALLERGENS : commonAllergens).map(allergen => (
                <OptionTile
                    key={allergen}
                    {...ALLERGEN_DETAILS[allergen]}
                    role="checkbox"
                    isExclusion={isExclusion}
                    isSelected={allergens.includes(allergen)}
                    onPress={() => onChange(toggleItem(allergens, allergen))}
                />
            ))}
            {!isExpanded && (
                <OptionTile
                    role="button"
                    label={`${ALLERGENS.length - commonAllergens.length} more`}
                    imageName="plus"
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </Grid>
    );
}
