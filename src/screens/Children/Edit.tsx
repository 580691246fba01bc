import {useState} from 'react';
import {pickChanges} from '../../entities/changes';
import {convertAmount, formatAmount, POINTS_PER_STAR} from '../../entities/currency';
import {getCurrencySwitchBlock} from '../../entities/permissions';
import type {Award, Child, Currency} from '../../entities/types';
import {useAllergyRemovalCheck} from '../../hooks/useAllergyRemovalCheck';
import {useServices} from '../../hooks/useApp';
import {useChild, useHistory} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import type {ChildProps} from '../../navigation/routeProps';
import type {ConfirmationOptions} from '../../services/device';
import {ChildForm} from './ChildForm';
import type {ChildFormValues} from './childSchema';

function describeSwitchBlock(child: Child, awards: Award[]): string | undefined {
    switch (getCurrencySwitchBlock(child, awards)) {
        case 'balance':
            return `${child.name} still has ${formatAmount(child.balance, child.currency)} to spend. You can switch at 0.`;
        case 'sealedCrate':
            return `${child.name} has a crate to open first.`;
        default:
            return undefined;
    }
}

function buildSwitchConfirmation(child: Child, currency: Currency): ConfirmationOptions {
    const newTotal = convertAmount(child.lifetimeTotal, child.currency, currency, 'down');
    return {
        title: `Switch to ${currency}?`,
        message:
            `One star counts as ${POINTS_PER_STAR} points. ${child.name}’s total so far becomes ` +
            `${formatAmount(newTotal, currency)}, and reward costs are converted too, rounding up. ` +
            'Earlier awards and rewards can no longer be undone.',
        confirmLabel: 'Switch',
    };
}

export function EditChild({childId}: ChildProps) {
    const {children, device} = useServices();
    const {closeModal} = useNavigation();
    const child = useChild(childId);
    const {awards} = useHistory(childId);
    const confirmAllergies = useAllergyRemovalCheck(child.name);
    const [initialChild] = useState(child);
    const {name, birthYear, currency, avatarColor, excludedAllergens} = initialChild;

    async function saveChild({excludedAllergens: allergens, ...values}: ChildFormValues) {
        const isSwitch = values.currency !== currency;
        if (isSwitch && !(await device.dialogs.confirmAction(buildSwitchConfirmation(child, values.currency)))) {
            return;
        }
        if (!(await confirmAllergies(excludedAllergens, allergens))) {
            return;
        }
        await children.updateExclusions(childId, initialChild, {...initialChild, excludedAllergens: allergens});
        await children.updateChild(childId, pickChanges(initialChild, values));
        await closeModal();
    }

    return (
        <ChildForm
            defaultValues={{name, birthYear: String(birthYear), currency, avatarColor, excludedAllergens}}
            currencyBlockMessage={describeSwitchBlock(child, awards)}
            onSubmit={saveChild}
        />
    );
}
