import {z} from 'zod';
import {ALLERGENS} from '../../entities/allergens';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import {createWholeNumberSchema} from '../../entities/wholeNumber';

const MIN_BIRTH_YEAR = 1990;

export function createChildSchema(currentYear: number) {
    return z.object({
        name: createTextSchema(MAX_TEXT_LENGTHS.childName, 'Please enter a name'),
        birthYear: createWholeNumberSchema(
            MIN_BIRTH_YEAR,
            currentYear,
            `Please enter a year from ${MIN_BIRTH_YEAR} to ${currentYear}`,
        ),
        currency: z.enum(['points', 'stars']),
        avatarColor: z.string(),
        excludedAllergens: z.array(z.enum(ALLERGENS)),
    });
}

export type ChildFormInput = z.input<ReturnType<typeof createChildSchema>>;
export type ChildFormValues = z.output<ReturnType<typeof createChildSchema>>;
