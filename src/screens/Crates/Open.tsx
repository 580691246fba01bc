import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {PlainIconButton} from '../../components/PlainIconButton';
import {useAppState, useCatalog} from '../../hooks/useApp';
import {useChild, useLedgerSummary} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import type {ChildProps} from '../../navigation/routeProps';
import {selectAward} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import {brandColors, spacing} from '../../styles/tokens';
import {Backdrop} from './Backdrop';
import {CrateStage} from './CrateStage';
import {NoCrate} from './NoCrate';

/** Shows a child's sealed crates one after another, oldest first. */
export function OpenCrate({childId}: ChildProps) {
    const {closeModal} = useNavigation();
    const child = useChild(childId);
    const {badgesById} = useCatalog();
    const {sealedAwards} = useLedgerSummary(childId);
    // An award leaves `sealedAwards` at the tap, and stays on screen until the child moves on.
    const [tappedAwardId, setTappedAwardId] = useState<string | null>(null);
    const [crateNumber, setCrateNumber] = useState(1);
    const tappedAward = useAppState(state => (tappedAwardId ? selectAward(state, childId, tappedAwardId) : undefined));
    const award = tappedAward ?? sealedAwards[0];
    const badge = award && badgesById.get(award.badgeId);

    function showNextCrate() {
        setTappedAwardId(null);
        setCrateNumber(crateNumber + 1);
    }

    return (
        <View style={styles.screen}>
            <Backdrop />
            <SafeAreaView style={layout.fill}>
                <View style={layout.fill}>
                    {award && badge ? (
                        <CrateStage
                            key={award.id}
                            child={child}
                            award={award}
                            badge={badge}
                            crateNumber={crateNumber}
                            remainingCount={sealedAwards.filter(({id}) => id !== award.id).length}
                            onTap={() => setTappedAwardId(award.id)}
                            onNext={showNextCrate}
                        />
                    ) : (
                        <NoCrate />
                    )}
                    <View style={styles.closeButton}>
                        <PlainIconButton label="Close" icon={X} color={brandColors.white} onPress={closeModal} />
                    </View>
                </View>
            </SafeAreaView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: brandColors.revealEdge},
    closeButton: {position: 'absolute', top: spacing.sm, left: spacing.sm},
});
