import {suggestAvatarColor} from '../../entities/avatars';
import {useAppState, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {ChildForm} from './ChildForm';
import type {ChildFormValues} from './childSchema';

export function NewChild() {
    const {children} = useServices();
    const {closeModal} = useNavigation();
    const avatarColor = useAppState(state => suggestAvatarColor(state.children.map(child => child.avatarColor)));

    async function createChild(values: ChildFormValues) {
        await children.createChild(values);
        await closeModal();
    }

    return (
        <ChildForm
            defaultValues={{name: '', birthYear: '', currency: 'points', avatarColor, excludedAllergens: []}}
            onSubmit={createChild}
        />
    );
}
