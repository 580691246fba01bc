import {useTheme} from '@rneui/themed';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {Crate} from '../../components/Crate';
import {Text} from '../../components/Text';
import {getBadgeLabel} from '../../entities/badgeSections';
import {formatTime} from '../../entities/dates';
import {EXPOSURE_LABELS, RATING_LABELS} from '../../entities/diary/labels';
import {isQuestAward} from '../../entities/ledgerSummary';
import type {Award} from '../../entities/types';
import {joinCaption} from '../../entities/wording';
import {useAppState, useCatalog} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {selectAuthorName} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/tokens';
import {EntryCard} from './EntryCard';

const PICTURE_SIZE = 48;

function PendingMark() {
    const color = useTheme().theme.colors.infoText;

    return (
        <View style={layout.tightRow}>
            <CloudUpload size={sizes.smallIcon} color={color} />
            <Text variant="caption" style={[layout.shrink, {color}]}>
                Waiting to send
            </Text>
        </View>
    );
}

export function AwardRow({award}: {award: Award}) {
    const {openScreen} = useNavigation();
    const catalog = useCatalog();
    const authorName = useAppState(state => selectAuthorName(state, award));
    const isPending = useAppState(state => state.pendingAwardIds.has(award.id));
    const isOpened = award.state === 'opened';
    // The history is for adults, but a child beside them would recognize the picture of a sealed crate's badge.
    const badge = award.state === 'sealed' ? undefined : catalog.badgesById.get(award.badgeId);

    return (
        <EntryCard
            picture={
                badge ? (
                    <BadgeMedal badge={badge} size={PICTURE_SIZE} rarity={award.rarity} isEarned={isOpened} />
                ) : (
                    <Crate width={PICTURE_SIZE} />
                )
            }
            title={badge ? getBadgeLabel(badge, catalog) : 'Sealed crate'}
            caption={joinCaption([
                award.state === 'sealed' && formatTime(award.createdAt),
                award.state === 'voided' && 'Undone',
                award.exposureLevel && EXPOSURE_LABELS[award.exposureLevel],
                award.rating && RATING_LABELS[award.rating],
                isQuestAward(award) ? 'Quest complete' : authorName,
            ])}
            trailing={
                isOpened && award.amount > 0 && <Amount amount={award.amount} currency={award.currency} sign="+" />
            }
            onPress={() => openScreen('Awards/Show', {childId: award.childId, awardId: award.id})}>
            {award.note !== null && (
                <Text variant="caption" numberOfLines={2}>
                    {award.note}
                </Text>
            )}
            {isPending && <PendingMark />}
        </EntryCard>
    );
}
