import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Crate} from '../../components/Crate';
import {Text} from '../../components/Text';
import {useAppState} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {layout} from '../../styles/layout';
import {brandColors, spacing} from '../../styles/tokens';

/** Reached from an alert whose crate has not arrived yet, or was opened elsewhere. */
export function NoCrate() {
    const {closeModal} = useNavigation();
    const isSyncing = useAppState(state => state.sync.isSyncing);

    return (
        <View style={styles.container}>
            <View style={[layout.fill, layout.centered, layout.stack]}>
                <Crate width={140} />
                <Text variant="title" tone="white" role="heading" isCentered>
                    {isSyncing ? 'Looking for crates…' : 'No crates right now'}
                </Text>
                {isSyncing ? (
                    <ActivityIndicator color={brandColors.white} />
                ) : (
                    <Text tone="white" isCentered>
                        The next brave bite earns another.
                    </Text>
                )}
            </View>
            <Button label="Done" variant="accent" onPress={closeModal} />
        </View>
    );
}

const styles = StyleSheet.create({container: {flex: 1, padding: spacing.lg}});
