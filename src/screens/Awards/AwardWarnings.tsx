import {Fragment} from 'react';
import {AllergenBanner} from '../../components/AllergenBanner';
import {ChokingNotice} from '../../components/ChokingNotice';
import {Notice} from '../../components/Notice';
import {findVitaminAward, mayBeUnderFive} from '../../entities/awardAdvice';
import {getBadgeFood} from '../../entities/catalog';
import type {Badge, Child} from '../../entities/types';
import {isBadgeExcluded} from '../../entities/visibility';
import {useAppState, useCatalog} from '../../hooks/useApp';
import {useHistory} from '../../hooks/useChild';
import {useNow, useToday} from '../../hooks/useNow';
import {selectAuthorName} from '../../services/store/selectors';

function VitaminWarning({child, date}: {child: Child; date: string}) {
    const award = findVitaminAward(useHistory(child.id).awards, date, useCatalog());
    const authorName =
        useAppState(state => award && (award.awardedBy === state.user?.id ? 'You' : selectAuthorName(state, award))) ??
        'Someone';
    const day = date === useToday() ? 'today' : 'that day';

    return award && <Notice tone="warning" message={`${authorName} already gave ${child.name} vitamins ${day}.`} />;
}

interface Props {
    recipients: Child[];
    badge: Badge;
    tastingDate: string;
}

export function AwardWarnings({recipients, badge, tastingDate}: Props) {
    const now = useNow();
    const catalog = useCatalog();
    const food = getBadgeFood(badge, catalog);

    return (
        <>
            {recipients.map(child => (
                <Fragment key={child.id}>
                    {isBadgeExcluded(badge, child, catalog) && (
                        <Notice tone="danger" message={`This food has just been left out for ${child.name}.`} />
                    )}
                    <AllergenBanner child={child} />
                    {badge.kind === 'vitamin' && <VitaminWarning child={child} date={tastingDate} />}
                </Fragment>
            ))}
            {recipients.some(child => mayBeUnderFive(child, now)) && <ChokingNotice food={food} />}
        </>
    );
}
