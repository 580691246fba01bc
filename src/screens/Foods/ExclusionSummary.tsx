import {AllergenBanner} from '../../components/AllergenBanner';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {Notice} from '../../components/Notice';
import {RowContent} from '../../components/RowContent';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {CATEGORY_LABELS, getCategoryImageName} from '../../entities/foodCategories';
import {groupItems} from '../../entities/lists';
import type {Child} from '../../entities/types';
import {useCatalog} from '../../hooks/useApp';

/** What a carer sees: every exclusion, read-only. */
export function ExclusionSummary({child}: {child: Child}) {
    const hiddenFoods = useCatalog().foods.filter(food => child.hiddenFoodIds.includes(food.id));

    return (
        <ScrollScreen>
            <AllergenBanner child={child} />
            <Notice message={`Only ${child.name}’s parents can change this. Always check labels.`} />
            {hiddenFoods.length === 0 ? (
                <EmptyState
                    picture="category-vegetables"
                    title="No foods are left out"
                    message="Ask a parent about allergies before you offer something new."
                />
            ) : (
                <Section title="Foods left out">
                    <ListGroup>
                        {[...groupItems(hiddenFoods, food => food.category)].map(([category, foods]) => (
                            <RowContent
                                key={category}
                                imageName={getCategoryImageName(category)}
                                title={CATEGORY_LABELS[category]}
                                subtitle={
                                    child.excludedCategories.includes(category)
                                        ? 'The whole category'
                                        : foods.map(food => food.name).join(', ')
                                }
                            />
                        ))}
                    </ListGroup>
                </Section>
            )}
        </ScrollScreen>
    );
}
