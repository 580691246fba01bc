import {useState} from 'react';
import {View} from 'react-native';
import {ActionFooter} from '../../components/ActionFooter';
import {Chip} from '../../components/Chip';
import {ScrollScreen} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {getAvatar} from '../../entities/avatars';
import {listEligibleSiblings} from '../../entities/awardAdvice';
import {getCalendarDate} from '../../entities/calendarDate';
import {convertAmount, formatAmount} from '../../entities/currency';
import {toggleItem} from '../../entities/lists';
import type {AwardDetails} from '../../entities/operations';
import type {Badge, Child, Currency} from '../../entities/types';
import {useAction} from '../../hooks/useAction';
import {useAppState, useCatalog} from '../../hooks/useApp';
import {useChild, useLedgerSummary} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import type {RouteProps} from '../../navigation/routeProps';
import {layout} from '../../styles/layout';
import {AmountPicker} from './AmountPicker';
import {AwardHeading} from './AwardHeading';
import {AwardWarnings} from './AwardWarnings';
import {DiaryFields} from './DiaryFields';
import {useDiaryForm} from './useDiaryForm';
import {useSealCrates} from './useSealCrates';

const FIRST_AMOUNTS: Record<Currency, number> = {points: 10, stars: 1};

type Props = Omit<RouteProps['Awards/Pack'], 'badgeId'> & {badge: Badge};

export function PackForm({childId, badge, initialNote = '', siblingIds: initialSiblingIds = [], onAddAnother}: Props) {
    const {closeScreen, closeModal} = useNavigation();
    const sealCrates = useSealCrates();
    const child = useChild(childId);
    const children = useAppState(state => state.children);
    const catalog = useCatalog();
    const now = useNow();
    const today = getCalendarDate(now);
    const {lastBaseAmount, exposureCounts} = useLedgerSummary(childId);
    // The amount keeps its currency, because a co-parent can switch the child's while this form is open.
    const [choice, setChoice] = useState({
        amount: lastBaseAmount ?? FIRST_AMOUNTS[child.currency],
        currency: child.currency,
    });
    const baseAmount = convertAmount(choice.amount, choice.currency, child.currency, 'up');
    // A dose of vitamins is never assumed to be shared, as the rest of a meal is.
    const isPartOfMeal = badge.kind !== 'vitamin';
    const [siblingIds, setSiblingIds] = useState(isPartOfMeal ? initialSiblingIds : []);
    const form = useDiaryForm({note: initialNote, exposureLevel: null, rating: null, tastingDate: today});
    const eligibleSiblings = listEligibleSiblings(child, children, badge, catalog, now);
    const siblings = eligibleSiblings.filter(({id}) => siblingIds.includes(id));

    const seal = useAction(async (details: AwardDetails, addsAnother: boolean) => {
        await sealCrates({child, siblings, badgeId: badge.id, baseAmount, details});
        if (addsAnother) {
            onAddAnother?.(isPartOfMeal ? siblingIds : initialSiblingIds);
        }
        await (addsAnother ? closeScreen() : closeModal());
    });
    const submitForm = (addsAnother: boolean) => form.handleSubmit(details => seal.runAction(details, addsAnother))();

    function renderSiblingChip(sibling: Child) {
        const isSelected = siblings.includes(sibling);
        const amount = formatAmount(
            convertAmount(baseAmount, child.currency, sibling.currency, 'up'),
            sibling.currency,
        );
        return (
            <Chip
                key={sibling.id}
                role="checkbox"
                label={`Also for ${sibling.name}${isSelected ? ` · ${amount}` : ''}`}
                imageName={getAvatar(sibling.avatarColor).imageName}
                isSelected={isSelected}
                onPress={() => setSiblingIds(toggleItem(siblingIds, sibling.id))}
            />
        );
    }

    const exposureCaption = badge.foodId === null ? '' : ` · try number ${(exposureCounts.get(badge.foodId) ?? 0) + 1}`;
    const footer = (
        <>
            {onAddAnother && <TextButton label="Seal and add another" onPress={() => submitForm(true)} />}
            <ActionFooter label="Seal the crate" action={seal} onPress={() => submitForm(false)} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <AwardHeading badge={badge} caption={`For ${child.name}${exposureCaption}`} />
            <View style={layout.tightStack}>
                <AwardWarnings
                    recipients={[child, ...siblings]}
                    badge={badge}
                    tastingDate={form.watch('tastingDate')}
                />
                <AmountPicker
                    amount={baseAmount}
                    currency={child.currency}
                    onChange={amount => setChoice({amount, currency: child.currency})}
                />
                {eligibleSiblings.length > 0 && (
                    <View style={layout.wrappingRow}>{eligibleSiblings.map(renderSiblingChip)}</View>
                )}
            </View>
            <DiaryFields control={form.control} badge={badge} childName={child.name} creationDate={today} />
        </ScrollScreen>
    );
}
