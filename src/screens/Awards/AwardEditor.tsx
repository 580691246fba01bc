import {useState} from 'react';
import {ActionFooter} from '../../components/ActionFooter';
import {Amount} from '../../components/Amount';
import {FactCard} from '../../components/badges/FactCard';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/Screen';
import {RARITY_LABELS} from '../../entities/rarity';
import type {AwardDetails} from '../../entities/operations';
import type {Award, Badge} from '../../entities/types';
import {joinCaption} from '../../entities/wording';
import {useAction} from '../../hooks/useAction';
import {useAppState, useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {selectAuthorName} from '../../services/store/selectors';
import {getCalendarDate} from '../../entities/calendarDate';
import {FoodTimelineLink} from '../Diary/FoodTimelineLink';
import {AwardHeading} from './AwardHeading';
import {DiaryFields} from './DiaryFields';
import {UndoAwardButton} from './UndoAwardButton';
import {useDiaryForm} from './useDiaryForm';

export function AwardEditor({award, badge}: {award: Award; badge: Badge}) {
    const {awards} = useServices();
    const {closeScreen} = useNavigation();
    const child = useChild(award.childId);
    const authorName = useAppState(state => selectAuthorName(state, award));
    const isPending = useAppState(state => state.pendingAwardIds.has(award.id));
    // The server compares against this version to detect a note that someone else changed meanwhile.
    const [initialAward] = useState(award);
    const form = useDiaryForm(initialAward);
    const isOpened = award.state === 'opened';
    const stateLabel = {sealed: 'Still sealed', opened: RARITY_LABELS[award.rarity], voided: 'Undone'}[award.state];

    const save = useAction(async (details: AwardDetails) => {
        await awards.editAward(initialAward, details);
        await closeScreen();
    });

    return (
        <ScrollScreen footer={<ActionFooter label="Save" action={save} onPress={form.handleSubmit(save.runAction)} />}>
            <AwardHeading
                badge={badge}
                rarity={isOpened ? award.rarity : undefined}
                caption={joinCaption([stateLabel, authorName && `from ${authorName}`])}>
                {isOpened && award.amount > 0 && <Amount amount={award.amount} currency={award.currency} sign="+" />}
            </AwardHeading>
            {isPending && <Notice message="Saved on this phone. It will be sent as soon as it can be." />}
            <DiaryFields
                control={form.control}
                badge={badge}
                childName={child.name}
                creationDate={getCalendarDate(new Date(award.createdAt))}
            />
            {isOpened && <FactCard fact={award.triviaShown} />}
            <FoodTimelineLink childId={child.id} foodId={badge.foodId} />
            <UndoAwardButton award={award} child={child} />
        </ScrollScreen>
    );
}
