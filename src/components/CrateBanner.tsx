import {StyleSheet, View} from 'react-native';
import type {Child} from '../entities/types';
import {formatCount} from '../entities/wording';
import {useLedgerSummary} from '../hooks/useChild';
import {useHandOver} from '../hooks/useHandOver';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {layout} from '../styles/layout';
import {brandColors, radius, spacing} from '../styles/tokens';
import {Button} from './Button';
import {Crate} from './Crate';
import {Text} from './Text';

/** Drawn only while the child has a sealed crate. */
export function CrateBanner({child}: {child: Child}) {
    const crateCount = useLedgerSummary(child.id).sealedAwards.length;
    const {showCrate} = useHandOver(child.id);
    const isNarrowScreen = useIsNarrowScreen();
    if (crateCount === 0) {
        return null;
    }

    return (
        <View style={[layout.row, styles.banner]}>
            <Crate width={42} />
            <Text variant="heading" tone="white" style={layout.fill}>
                {formatCount(crateCount, 'crate')}
                {!isNarrowScreen && ' to open!'}
            </Text>
            <Button
                label="Open"
                accessibilityLabel={`Open ${child.name}’s crate`}
                variant="accent"
                isCompact
                onPress={showCrate}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.control,
        backgroundColor: brandColors.crate,
    },
});
