import {type Control, useController} from 'react-hook-form';
import {OptionTileRow, type PictureOption} from '../../components/OptionTileRow';
import {Section} from '../../components/Section';
import {isFoodBadge} from '../../entities/diary/exposures';
import {EXPOSURE_LABELS, RATING_LABELS} from '../../entities/diary/labels';
import type {Badge} from '../../entities/types';
import {NoteField} from './NoteField';
import {TastingDateField} from './TastingDateField';
import type {DiaryValues} from './useDiaryForm';

function buildOptions<Value extends string>(
    labels: Record<Value, string>,
    imagePrefix: string,
): PictureOption<Value>[] {
    return (Object.keys(labels) as Value[]).map(value => ({
        value,
        label: labels[value],
        imageName: `${imagePrefix}-${value}`,
    }));
}

const EXPOSURE_OPTIONS = buildOptions(EXPOSURE_LABELS, 'exposure');
const RATING_OPTIONS = buildOptions(RATING_LABELS, 'rating');

function getNotePlaceholder(badge: Badge): string {
    if (isFoodBadge(badge) && badge.foodId === null) {
        return 'Add a note: which food was it?';
    }
    return isFoodBadge(badge) ? 'Add a note: how was it prepared?' : 'Add a note';
}

interface Props {
    control: Control<DiaryValues>;
    badge: Badge;
    childName: string;
    creationDate: string;
}

/** The optional details of an award. Pressing a chosen option clears it. */
export function DiaryFields({control, badge, childName, creationDate}: Props) {
    const exposureLevel = useController({control, name: 'exposureLevel'}).field;
    const rating = useController({control, name: 'rating'}).field;

    return (
        <>
            {isFoodBadge(badge) && (
                <>
                    <Section title="How far did it go?" hint="Optional">
                        <OptionTileRow
                            options={EXPOSURE_OPTIONS}
                            value={exposureLevel.value}
                            onSelect={value => exposureLevel.onChange(value === exposureLevel.value ? null : value)}
                        />
                    </Section>
                    <Section title={`What did ${childName} think?`}>
                        <OptionTileRow
                            options={RATING_OPTIONS}
                            value={rating.value}
                            onSelect={value => rating.onChange(value === rating.value ? null : value)}
                        />
                    </Section>
                </>
            )}
            <NoteField control={control} placeholder={getNotePlaceholder(badge)} />
            <TastingDateField control={control} creationDate={creationDate} />
        </>
    );
}
