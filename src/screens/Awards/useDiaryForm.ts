import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {AwardDetails} from '../../entities/operations';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import type {ExposureLevel, Rating} from '../../entities/types';
import {useDiscardGuard} from '../../hooks/useScreen';

const diarySchema = z.object({
    note: createTextSchema(MAX_TEXT_LENGTHS.note),
    exposureLevel: z.custom<ExposureLevel | null>(),
    rating: z.custom<Rating | null>(),
    tastingDate: z.string(),
});

export type DiaryValues = z.infer<typeof diarySchema>;

export function useDiaryForm({note, exposureLevel, rating, tastingDate}: AwardDetails): UseFormReturn<DiaryValues> {
    const form = useForm({
        resolver: zodResolver(diarySchema),
        defaultValues: {note: note ?? '', exposureLevel, rating, tastingDate},
    });
    useDiscardGuard(form.formState.isDirty);
    return form;
}
