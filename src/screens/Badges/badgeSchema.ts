import * as v from 'valibot';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import type {PickedImage} from '../../services/device';

export const MAX_FACT_COUNT = 5;

export const badgeSchema = v.object({
    image: v.custom<PickedImage>(image => image !== undefined, 'Please add a picture'),
    name: createTextSchema(MAX_TEXT_LENGTHS.badgeName, 'Please name the badge'),
    foodId: v.pipe(v.string(), v.nonEmpty('Please choose a food')),
    facts: v.pipe(
        v.array(v.object({text: createTextSchema(MAX_TEXT_LENGTHS.triviaFact)})),
        v.forward(
            v.check(facts => facts.some(({text}) => text !== ''), 'Please write at least one fact'),
            [0, 'text'],
        ),
    ),
});

export type BadgeValues = v.InferOutput<typeof badgeSchema>;
