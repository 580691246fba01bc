import * as v from 'valibot';
import {ALLERGENS} from '../../entities/allergens';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import {createWholeNumberSchema} from '../../entities/wholeNumber';

const MIN_BIRTH_YEAR = 1990;

export function createChildSchema(currentYear: number) {
    return v.object({
        name: createTextSchema(MAX_TEXT_LENGTHS.childName, 'Please enter a name'),
        birthYear: createWholeNumberSchema(
            MIN_BIRTH_YEAR,
            currentYear,
            `Please enter a year from ${MIN_BIRTH_YEAR} to ${currentYear}`,
        ),
        currency: v.picklist(['points', 'stars']),
        avatarColor: v.string(),
        excludedAllergens: v.array(v.picklist(ALLERGENS)),
    });
}

export type ChildFormInput = v.InferInput<ReturnType<typeof createChildSchema>>;
export type ChildFormValues = v.InferOutput<ReturnType<typeof createChildSchema>>;
