import {useRef} from 'react';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {findStricterDiet, getOwnRules} from '../../entities/diets';
import {containsExclusions, mergeExclusions, subtractExclusions} from '../../entities/exclusions';
import type {Diet, Exclusions} from '../../entities/types';
import {useCatalog, useRouter} from '../../hooks/useApp';
import {layout} from '../../styles/layout';

/** A diet is a preset: it shows as chosen whenever all of its rules are ticked. */
export function DietChips({draft, onChange}: {draft: Exclusions; onChange: (draft: Exclusions) => void}) {
    const {diets} = useCatalog();
    const router = useRouter();
    // Unticking a diet that was just ticked removes only what it added, so that a slip cannot drop an earlier rule.
    const addedRulesByDietId = useRef(new Map<string, Exclusions>());

    function toggleDiet(diet: Diet) {
        const stricterDiet = findStricterDiet(diet, draft, diets);
        if (stricterDiet) {
            router.setToast({message: `${stricterDiet.name} includes this, so untick that first`});
        } else if (containsExclusions(draft, diet)) {
            onChange(subtractExclusions(draft, addedRulesByDietId.current.get(diet.id) ?? getOwnRules(diet, diets)));
        } else {
            addedRulesByDietId.current.set(diet.id, subtractExclusions(diet, draft));
            onChange(mergeExclusions(draft, diet));
        }
    }

    return (
        <View style={layout.wrappingRow}>
            {diets.map(diet => (
                <Chip
                    key={diet.id}
                    role="checkbox"
                    label={diet.name}
                    isSelected={containsExclusions(draft, diet)}
                    onPress={() => toggleDiet(diet)}
                />
            ))}
        </View>
    );
}
