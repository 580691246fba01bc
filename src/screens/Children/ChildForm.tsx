import {useState} from 'react';
import {useController} from 'react-hook-form';
import {ActionFooter} from '../../components/ActionFooter';
import {AllergenGrid} from '../../components/AllergenGrid';
import {CURRENCY_IMAGE_NAMES} from '../../components/Amount';
import {FormField} from '../../components/FormField';
import {Grid} from '../../components/Grid';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {OptionTileRow} from '../../components/OptionTileRow';
import {PictureChoice} from '../../components/PictureChoice';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {formatAllergens} from '../../entities/allergens';
import {AVATARS} from '../../entities/avatars';
import type {Currency} from '../../entities/types';
import {useAction} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {useGuardedForm} from '../../hooks/useGuardedForm';
import {type ChildFormInput, type ChildFormValues, createChildSchema} from './childSchema';

const CURRENCY_OPTIONS = [
    {value: 'points', label: 'Points', imageName: CURRENCY_IMAGE_NAMES.points},
    {value: 'stars', label: 'Stars', imageName: CURRENCY_IMAGE_NAMES.stars},
] as const;

interface Props {
    defaultValues: ChildFormInput;
    /** Why the currency cannot be switched now. */
    currencyBlockMessage?: string;
    onSubmit: (values: ChildFormValues) => Promise<void>;
}

export function ChildForm({defaultValues, currencyBlockMessage, onSubmit}: Props) {
    const currentYear = useNow().getFullYear();
    const {control, handleSubmit} = useGuardedForm(createChildSchema(currentYear), defaultValues);
    const currency = useController({control, name: 'currency'}).field;
    const avatarColor = useController({control, name: 'avatarColor'}).field;
    const allergens = useController({control, name: 'excludedAllergens'}).field;
    const [areAllergensShown, setAreAllergensShown] = useState(false);
    const [wasSwitchRefused, setWasSwitchRefused] = useState(false);
    const save = useAction(onSubmit);

    function selectCurrency(value: Currency) {
        const isRefused = currencyBlockMessage !== undefined && value !== defaultValues.currency;
        setWasSwitchRefused(isRefused);
        if (!isRefused) {
            currency.onChange(value);
        }
    }

    return (
        <ScrollScreen footer={<ActionFooter label="Save" action={save} onPress={handleSubmit(save.runAction)} />}>
            <FormField
                control={control}
                name="name"
                label="Name"
                placeholder="First name or nickname"
                autoCapitalize="words"
                autoCorrect={false}
            />
            <FormField
                control={control}
                name="birthYear"
                label="Birth year"
                placeholder={`For example, ${currentYear - 5}`}
                inputMode="numeric"
            />
            <ListGroup>
                <ListRow
                    title="Any allergies?"
                    subtitle={
                        allergens.value.length > 0 ? `Allergic to ${formatAllergens(allergens.value)}` : 'Optional'
                    }
                    imageName="bandage"
                    isExpanded={areAllergensShown}
                    onPress={() => setAreAllergensShown(!areAllergensShown)}
                />
            </ListGroup>
            {areAllergensShown && <AllergenGrid allergens={allergens.value} onChange={allergens.onChange} />}
            <Section title="Collects" hint="Stars are easier for little ones">
                <OptionTileRow options={CURRENCY_OPTIONS} value={currency.value} onSelect={selectCurrency} />
                {wasSwitchRefused && <Notice tone="warning" message={currencyBlockMessage} />}
            </Section>
            <Section title="Colour and animal">
                <Grid columnCount={4}>
                    {AVATARS.map(({color, label, imageName}) => (
                        <PictureChoice
                            key={color}
                            label={label}
                            imageName={imageName}
                            backgroundColor={color}
                            size={60}
                            isSelected={color === avatarColor.value}
                            onPress={() => avatarColor.onChange(color)}
                        />
                    ))}
                </Grid>
            </Section>
        </ScrollScreen>
    );
}
