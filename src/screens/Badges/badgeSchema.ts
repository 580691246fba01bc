import {z} from 'zod';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import type {PickedImage} from '../../services/device';

export const MAX_FACT_COUNT = 5;

export const badgeSchema = z.object({
    image: z.custom<PickedImage>(image => image !== undefined, 'Please add a picture'),
    name: createTextSchema(MAX_TEXT_LENGTHS.badgeName, 'Please name the badge'),
    foodId: z.string().min(1, 'Please choose a food'),
    facts: z
        .array(z.object({text: createTextSchema(MAX_TEXT_LENGTHS.triviaFact)}))
        .refine(facts => facts.some(({text}) => text !== ''), {
            message: 'Please write at least one fact',
            path: [0, 'text'],
        }),
});

export type BadgeValues = z.infer<typeof badgeSchema>;
