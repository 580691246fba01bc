import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Confetti} from '../../components/Confetti';
import {Notice} from '../../components/Notice';
import type {Award, Badge, Child, Rarity} from '../../entities/types';
import {joinCaption} from '../../entities/wording';
import {useAction} from '../../hooks/useAction';
import {useAppState, useIsChildMode, useServices} from '../../hooks/useApp';
import {useHandOver} from '../../hooks/useHandOver';
import {useNavigation} from '../../hooks/useNavigation';
import {selectAuthorName} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/tokens';
import {Reveal} from './Reveal';
import {SealedCrate} from './SealedCrate';
import {useOpening} from './useOpening';

const CONFETTI_COUNTS: Record<Rarity, number> = {common: 16, rare: 36, superRare: 64};

interface Props {
    child: Child;
    award: Award;
    badge: Badge;
    crateNumber: number;
    /** The sealed crates after this one. */
    remainingCount: number;
    onTap: () => void;
    onNext: () => void;
}

/** One crate, from sealed to revealed. */
export function CrateStage({child, award, badge, crateNumber, remainingCount, onTap, onNext}: Props) {
    const {awards} = useServices();
    const {closeModal} = useNavigation();
    const {handToChild} = useHandOver(child.id);
    const isChildMode = useIsChildMode();
    const authorName = useAppState(state => selectAuthorName(state, award));
    const isQuest = badge.kind === 'quest';
    const celebration = isQuest ? 'superRare' : award.rarity;
    const {phase, timeline, isSkipped, startOpening, skipToEnd} = useOpening(celebration);
    const crateCount = crateNumber + remainingCount;

    const open = useAction(async () => {
        onTap();
        await awards.openAward(award);
        startOpening();
    });

    return (
        <>
            {(phase === 'revealing' || phase === 'settled') && <Confetti pieceCount={CONFETTI_COUNTS[celebration]} />}
            <View style={layout.fill}>
                {phase !== 'sealed' && <Reveal award={award} badge={badge} timeline={timeline} isSkipped={isSkipped} />}
                {phase !== 'settled' && (
                    <SealedCrate
                        title={`A ${isQuest ? 'golden ' : ''}crate for ${child.name}!`}
                        caption={joinCaption([
                            isQuest ? 'Quest complete' : authorName && `From ${authorName}`,
                            crateCount > 1 && `${crateNumber} of ${crateCount}`,
                        ])}
                        isGolden={isQuest}
                        isOpening={phase !== 'sealed'}
                        timeline={timeline}
                        onPress={phase === 'sealed' ? open.runAction : skipToEnd}
                    />
                )}
            </View>
            <View style={styles.footer}>
                <Notice tone="danger" message={open.errorMessage} />
                {phase === 'settled' && remainingCount > 0 && (
                    <Button label="Open the next crate" variant="accent" onPress={onNext} />
                )}
                {phase === 'settled' && remainingCount === 0 && (
                    <Button label="Hooray!" variant="accent" onPress={closeModal} />
                )}
            </View>
            {phase === 'sealed' && !isChildMode && (
                <Button
                    label={`Hand to ${child.name}`}
                    icon={Lock}
                    variant="crate"
                    isCompact
                    style={styles.handOver}
                    onPress={() => handToChild(true)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // At the top, away from the child's taps on the buttons below.
    handOver: {position: 'absolute', top: spacing.sm, right: spacing.lg, maxWidth: '70%'},
    footer: {gap: spacing.sm, minHeight: sizes.button, margin: spacing.lg, marginTop: spacing.sm},
});
