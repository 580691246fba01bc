import {useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {formatDay, listTastingDates} from '../../entities/dates';
import {useToday} from '../../hooks/useNow';
import type {DiaryValues} from './useDiaryForm';

export function TastingDateField({control, creationDate}: {control: Control<DiaryValues>; creationDate: string}) {
    const today = useToday();
    const {field} = useController({control, name: 'tastingDate'});
    const [isEditing, setIsEditing] = useState(false);

    if (!isEditing) {
        return (
            <ListGroup>
                <ListRow
                    title="When?"
                    imageName="calendar"
                    value={formatDay(field.value, today)}
                    onPress={() => setIsEditing(true)}
                />
            </ListGroup>
        );
    }
    return (
        <Section title="When?" hint={formatDay(field.value, today)}>
            <ChipScroller>
                {listTastingDates(creationDate, field.value).map(date => (
                    <Chip
                        key={date}
                        label={formatDay(date, today)}
                        isSelected={date === field.value}
                        onPress={() => field.onChange(date)}
                    />
                ))}
            </ChipScroller>
        </Section>
    );
}
