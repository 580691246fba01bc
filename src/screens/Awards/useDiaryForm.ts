import type {UseFormReturn} from 'react-hook-form';
import * as v from 'valibot';
import {EXPOSURE_LEVELS, RATINGS} from '../../entities/diary/labels';
import type {AwardDetails} from '../../entities/operations';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import {useGuardedForm} from '../../hooks/useGuardedForm';

const diarySchema = v.object({
    note: createTextSchema(MAX_TEXT_LENGTHS.note),
    exposureLevel: v.nullable(v.picklist(EXPOSURE_LEVELS)),
    rating: v.nullable(v.picklist(RATINGS)),
    tastingDate: v.string(),
});

export type DiaryValues = v.InferOutput<typeof diarySchema>;

export function useDiaryForm({note, exposureLevel, rating, tastingDate}: AwardDetails): UseFormReturn<DiaryValues> {
    return useGuardedForm(diarySchema, {note: note ?? '', exposureLevel, rating, tastingDate});
}
