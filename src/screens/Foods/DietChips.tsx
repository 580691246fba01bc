import {useRef} from 'react';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {containsExclusions, mergeExclusions, subtractExclusions} from '../../entities/exclusions';
import type {Diet, Exclusions} from '../../entities/types';
import {useCatalog} from '../../hooks/useApp';
import {layout} from '../../styles/layout';

/** A diet is a preset: it shows as chosen whenever all of its rules are ticked. */
export function DietChips({draft, onChange}: {draft: Exclusions; onChange: (draft: Exclusions) => void}) {
    const {diets} = useCatalog();
    // Unticking a diet that was just ticked removes only what it added, so that a slip cannot drop an earlier rule.
    const addedRulesByDietId = useRef(new Map<string, Exclusions>());

    function toggleDiet(diet: Diet) {
        if (containsExclusions(draft, diet)) {
            onChange(subtractExclusions(draft, addedRulesByDietId.current.get(diet.id) ?? diet));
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
