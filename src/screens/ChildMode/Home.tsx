import {useTheme} from '@rneui/themed';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChildAvatar} from '../../components/ChildAvatar';
import {Grid} from '../../components/Grid';
import {PictureButton} from '../../components/PictureButton';
import {PlainIconButton} from '../../components/PlainIconButton';
import {ScrollScreen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {getAvatar} from '../../entities/avatars';
import {isRanked} from '../../entities/families';
import {getTargetBadge} from '../../entities/visibility';
import {useAppState, useCatalog, useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useIsScreenVisible} from '../../hooks/useScreen';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import type {ChildProps} from '../../navigation/routeProps';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import {BalanceCard} from './BalanceCard';
import {CrateButton} from './CrateButton';

const DESTINATIONS = [
    {routeName: 'ChildMode/Badges', label: 'Badges', imageName: 'medal'},
    {routeName: 'ChildMode/Quests', label: 'Quests', imageName: 'map'},
    {routeName: 'ChildMode/Rewards', label: 'Rewards', imageName: 'gift'},
    {routeName: 'ChildMode/Recipes', label: 'Ideas', imageName: 'chef'},
] as const;

export function ChildHome({childId}: ChildProps) {
    const {colors, mode} = useTheme().theme;
    const {backButton} = useServices().device;
    const {openScreen} = useNavigation();
    const isScreenVisible = useIsScreenVisible();
    const isShortScreen = useIsShortScreen();
    const child = useChild(childId);
    const hasLeaderboard = useAppState(state => isRanked(child, state.children));
    const target = getTargetBadge(child, useCatalog(), useNow());
    const imageSize = isShortScreen ? 48 : 68;

    // On this screen, Android's Back button would otherwise hand the child the phone's home screen.
    useEffect(() => backButton.subscribe(() => isScreenVisible), [backButton, isScreenVisible]);

    return (
        <ScrollScreen backgroundColor={mode === 'dark' ? undefined : getAvatar(child.avatarColor).paleColor}>
            <View style={[layout.centeredStack, styles.greeting]}>
                <ChildAvatar
                    avatarColor={child.avatarColor}
                    size={isShortScreen ? 64 : 92}
                    backgroundColor={colors.surface}
                />
                <Text variant="display" role="heading" isCentered style={styles.name}>
                    Hi, {child.name}!
                </Text>
                <View style={styles.lock}>
                    <PlainIconButton
                        label="Grown-ups"
                        icon={Lock}
                        color={colors.primaryText}
                        onPress={() => openScreen('ChildMode/Leave', {})}
                    />
                </View>
            </View>
            <BalanceCard child={child} />
            <CrateButton childId={childId} />
            <Grid columnCount={2}>
                {DESTINATIONS.map(({routeName, ...buttonProps}) => (
                    <PictureButton
                        key={routeName}
                        {...buttonProps}
                        imageSize={imageSize}
                        onPress={() => openScreen(routeName, {childId})}
                    />
                ))}
                {target && (
                    <PictureButton
                        label="My target"
                        imageName={target.imageName}
                        imageSize={imageSize}
                        onPress={() => openScreen('Children/Badge', {childId, badgeId: target.id})}
                    />
                )}
                {hasLeaderboard && (
                    <PictureButton
                        label="Our team"
                        imageName="trophy"
                        imageSize={imageSize}
                        onPress={() => openScreen('ChildMode/Leaderboard', {childId})}
                    />
                )}
            </Grid>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    greeting: {paddingTop: spacing.xl},
    name: {alignSelf: 'stretch'},
    lock: {position: 'absolute', top: 0, right: 0},
});
