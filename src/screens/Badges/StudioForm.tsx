import {useController} from 'react-hook-form';
import {ActionFooter} from '../../components/ActionFooter';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useAction} from '../../hooks/useAction';
import {useCatalog, useServices} from '../../hooks/useApp';
import {useFeedback} from '../../hooks/useFeedback';
import {useNavigation} from '../../hooks/useNavigation';
import {useGuardedForm} from '../../hooks/useGuardedForm';
import {badgeSchema, type BadgeValues} from './badgeSchema';
import {FactFields} from './FactFields';
import {PictureField} from './PictureField';

export function StudioForm({onCreate}: {onCreate: (badgeId: string) => void}) {
    const {badges} = useServices();
    const {openScreen} = useNavigation();
    const playFeedback = useFeedback();
    const {control, handleSubmit, formState} = useGuardedForm(badgeSchema, {
        image: undefined,
        name: '',
        foodId: '',
        facts: [{text: ''}],
    });
    const foodField = useController({control, name: 'foodId'}).field;
    const food = useCatalog().foodsById.get(foodField.value);

    const create = useAction(async ({facts, ...values}: BadgeValues) => {
        const trivia = facts.map(({text}) => text).filter(text => text !== '');
        const badge = await badges.createBadge({...values, trivia});
        playFeedback('success', 'celebrate');
        onCreate(badge.id);
    });

    return (
        <ScrollScreen
            footer={<ActionFooter label="Create badge" action={create} onPress={handleSubmit(create.runAction)} />}>
            <PictureField control={control} />
            <FormField
                control={control}
                name="name"
                label="Badge name"
                placeholder="Gran’s Super Soup"
                autoCapitalize="words"
            />
            <Section title="Food" hint="So that allergies are respected">
                <ListGroup>
                    <ListRow
                        title={food?.name ?? 'Choose a food'}
                        imageName={food?.imageName ?? 'magnifier'}
                        onPress={() => openScreen('Foods/Pick', {onPick: foodField.onChange})}
                    />
                </ListGroup>
                <FieldError message={formState.errors.foodId?.message} />
            </Section>
            <FactFields control={control} />
        </ScrollScreen>
    );
}
