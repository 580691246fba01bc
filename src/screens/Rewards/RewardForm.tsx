import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import * as v from 'valibot';
import {ActionFooter} from '../../components/ActionFooter';
import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import {FormField} from '../../components/FormField';
import {Grid} from '../../components/Grid';
import {PictureChoice} from '../../components/PictureChoice';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {convertAmount, formatAmount, formatNumber, MAX_REWARD_COST} from '../../entities/currency';
import {
    REWARD_IMAGE_LABELS,
    REWARD_IMAGE_NAMES,
    REWARD_SUGGESTIONS,
    type RewardSuggestion,
} from '../../entities/rewards';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import type {Child, Reward} from '../../entities/types';
import {createWholeNumberSchema} from '../../entities/wholeNumber';
import {useAction} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useGuardedForm} from '../../hooks/useGuardedForm';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';

const rewardSchema = v.object({
    title: createTextSchema(MAX_TEXT_LENGTHS.rewardTitle, 'Please name the reward'),
    cost: createWholeNumberSchema(
        1,
        MAX_REWARD_COST,
        `Please enter a whole number from 1 to ${formatNumber(MAX_REWARD_COST)}`,
    ),
    imageName: v.picklist(REWARD_IMAGE_NAMES),
});

type RewardValues = v.InferOutput<typeof rewardSchema>;

interface Props {
    child: Child;
    /** Absent for a new reward. */
    reward?: Reward;
    onSubmit: (values: RewardValues) => Promise<unknown>;
    children?: ReactNode;
}

export function RewardForm({child, reward, onSubmit, children}: Props) {
    const {closeModal} = useNavigation();
    const columnCount = useIsNarrowScreen() ? 4 : 6;
    const {control, handleSubmit, reset} = useGuardedForm(rewardSchema, {
        title: reward?.title ?? '',
        cost: String(reward?.cost ?? ''),
        imageName: reward?.imageName ?? 'reward-gift',
    });
    const imageField = useController({control, name: 'imageName'}).field;
    const save = useAction((values: RewardValues) => onSubmit(values).then(closeModal));

    function applySuggestion({title, imageName, costInPoints}: RewardSuggestion) {
        const cost = String(convertAmount(costInPoints, 'points', child.currency, 'up'));
        reset({title, imageName, cost}, {keepDefaultValues: true});
    }

    return (
        <ScrollScreen footer={<ActionFooter label="Save" action={save} onPress={handleSubmit(save.runAction)} />}>
            {!reward && (
                <Section title="Need an idea?">
                    <ChipScroller>
                        {REWARD_SUGGESTIONS.map(suggestion => (
                            <Chip
                                key={suggestion.title}
                                role="button"
                                label={suggestion.title}
                                imageName={suggestion.imageName}
                                onPress={() => applySuggestion(suggestion)}
                            />
                        ))}
                    </ChipScroller>
                </Section>
            )}
            <FormField control={control} name="title" label="Reward" placeholder="Something to look forward to" />
            <FormField
                control={control}
                name="cost"
                label="Cost"
                hint={`${child.name} has ${formatAmount(child.balance, child.currency)}`}
                placeholder={`How many ${child.currency}?`}
                inputMode="numeric"
            />
            <Section title="Picture" hint={`Let ${child.name} choose`}>
                <Grid columnCount={columnCount}>
                    {REWARD_IMAGE_NAMES.map(imageName => (
                        <PictureChoice
                            key={imageName}
                            label={REWARD_IMAGE_LABELS[imageName]}
                            imageName={imageName}
                            size={46}
                            isSelected={imageName === imageField.value}
                            onPress={() => imageField.onChange(imageName)}
                        />
                    ))}
                </Grid>
            </Section>
            {children}
        </ScrollScreen>
    );
}
