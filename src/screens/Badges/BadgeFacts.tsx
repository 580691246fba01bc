import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {FactCard} from '../../components/badges/FactCard';
import {ChokingNotice} from '../../components/ChokingNotice';
import {Intro} from '../../components/Intro';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {formatAllergens} from '../../entities/allergens';
import {CATEGORY_LABELS} from '../../entities/foodCategories';
import type {Badge, Food} from '../../entities/types';
import {isLimitedBadge} from '../../entities/visibility';
import {joinCaption} from '../../entities/wording';

/** Everything that an adult may want to know about a badge and its food. */
export function BadgeFacts({badge, food}: {badge: Badge; food: Food | undefined}) {
    const caption = joinCaption([
        food?.name,
        food && CATEGORY_LABELS[food.category],
        isLimitedBadge(badge) && 'Limited edition',
    ]);

    return (
        <>
            <Intro
                picture={<BadgeMedal badge={badge} size={168} />}
                title={badge.name}
                message={caption || 'Everyday badge'}
            />
            {food && food.allergens.length > 0 && (
                <Notice
                    tone="warning"
                    message={`Contains or may contain ${formatAllergens(food.allergens)}. Always check labels.`}
                />
            )}
            <ChokingNotice food={food} />
            <Section title="Fun facts" hint="Each crate reveals one">
                {badge.trivia.map((fact, index) => (
                    <FactCard key={index} fact={fact} />
                ))}
            </Section>
        </>
    );
}
