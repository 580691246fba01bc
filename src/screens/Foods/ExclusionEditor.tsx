import {useState} from 'react';
import {ActionFooter} from '../../components/ActionFooter';
import {AllergenGrid} from '../../components/AllergenGrid';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {areExclusionsEqual} from '../../entities/exclusions';
import type {Child, Exclusions, HiddenItems} from '../../entities/types';
import {formatCount} from '../../entities/wording';
import {useAction} from '../../hooks/useAction';
import {useAllergyRemovalCheck} from '../../hooks/useAllergyRemovalCheck';
import {useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useDiscardGuard} from '../../hooks/useScreen';
import {DietChips} from './DietChips';
import {FoodChecklist} from './FoodChecklist';
import {useHiddenItems} from './useHiddenItems';

function describeHiddenItems({hiddenFoodIds, hiddenRecipeIds}: HiddenItems): string {
    return `${formatCount(hiddenFoodIds.length, 'food')} and ${formatCount(hiddenRecipeIds.length, 'recipe idea')} hidden.`;
}

export function ExclusionEditor({child}: {child: Child}) {
    const {excludedFoodIds, excludedCategories, excludedAllergens} = child;
    const {children} = useServices();
    const {closeScreen} = useNavigation();
    const confirmAllergies = useAllergyRemovalCheck(child.name);
    const [initialExclusions] = useState<Exclusions>({excludedFoodIds, excludedCategories, excludedAllergens});
    const [draft, setDraft] = useState(initialExclusions);
    const hiddenItems = useHiddenItems(child, draft);
    useDiscardGuard(!areExclusionsEqual(initialExclusions, draft));

    const save = useAction(async () => {
        if (!(await confirmAllergies(initialExclusions.excludedAllergens, draft.excludedAllergens))) {
            return;
        }
        await children.updateExclusions(child.id, initialExclusions, draft);
        await closeScreen();
    });

    const footer = (
        <>
            <Text variant="smallLabel" tone="secondary" isCentered>
                {hiddenItems ? describeHiddenItems(hiddenItems) : "We can't count what's hidden just now."} Always check
                labels.
            </Text>
            <ActionFooter label="Save" action={save} onPress={save.runAction} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <Section title="Allergies">
                <AllergenGrid
                    allergens={draft.excludedAllergens}
                    onChange={allergens => setDraft({...draft, excludedAllergens: allergens})}
                />
            </Section>
            <Section title="Family diet">
                <DietChips draft={draft} onChange={setDraft} />
            </Section>
            <Section title="Categories and foods" hint="Tick to leave out">
                <FoodChecklist draft={draft} hiddenFoodIds={hiddenItems?.hiddenFoodIds} onChange={setDraft} />
            </Section>
        </ScrollScreen>
    );
}
