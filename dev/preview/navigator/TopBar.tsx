import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import {barIcons} from '../../../src/navigation/barIcons';
import {routes} from '../../../src/navigation/routes';
import {fonts, sizes, spacing} from '../../../src/styles/tokens';
import {usePalette} from '../usePalette';
import type {ScreenEntry} from './PreviewNavigator';

interface Props {
    entry: ScreenEntry;
    canGoBack: boolean;
    onClose: () => void;
    onButtonPress: () => void;
}

export function TopBar({entry, canGoBack, onClose, onButtonPress}: Props) {
    const {primaryText: color, text} = usePalette();
    const {button} = routes[entry.destination.name];

    return (
        <View style={styles.bar}>
            <View style={styles.leftSlot}>
                {entry.isModalRoot && (
                    <Pressable role="button" onPress={onClose} style={styles.button}>
                        <Text style={[styles.buttonLabel, {color}]}>{entry.closeLabel}</Text>
                    </Pressable>
                )}
                {canGoBack && (
                    <Pressable role="button" aria-label="Back" onPress={onClose} style={styles.button}>
                        <ChevronLeft size={28} color={color} strokeWidth={2.5} />
                    </Pressable>
                )}
            </View>
            <Text role="heading" numberOfLines={1} style={[styles.title, {color: text}]}>
                {entry.title}
            </Text>
            <View style={styles.rightSlot}>
                {button && (
                    <Pressable
                        role="button"
                        aria-label={button.label}
                        disabled={button.isCaption}
                        onPress={onButtonPress}
                        style={styles.button}>
                        {button.iconName ? (
                            <Image source={barIcons[button.iconName]} tintColor={color} />
                        ) : (
                            <Text style={[styles.buttonLabel, {color}]}>{button.label}</Text>
                        )}
                    </Pressable>
                )}
            </View>
        </View>
    );
}

const SLOT_WIDTH = 66;

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', height: 48, paddingHorizontal: spacing.sm},
    leftSlot: {width: SLOT_WIDTH, alignItems: 'flex-start'},
    rightSlot: {width: SLOT_WIDTH, alignItems: 'flex-end'},
    title: {flex: 1, textAlign: 'center', fontFamily: fonts.display, fontSize: 19},
    button: {
        minWidth: sizes.touchTarget,
        height: sizes.touchTarget,
        paddingHorizontal: spacing.sm,
        alignItems: 'center',
        justifyContent: 'center',
    },
    buttonLabel: {fontFamily: fonts.extraBold, fontSize: 15},
});
