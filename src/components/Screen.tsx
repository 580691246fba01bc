import {useTheme} from '@rneui/themed';
import {type ReactNode, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';
import {spacing} from '../styles/tokens';
import {OfflineBanner} from './OfflineBanner';
import {ToastView} from './ToastView';

/** On Android, react-native-navigation shrinks the screen to the space above the keyboard. */
const DOES_KEYBOARD_OVERLAP = Platform.OS !== 'android';

interface Props {
    children: ReactNode;
    /** The main actions, fixed at the bottom. */
    footer?: ReactNode;
    backgroundColor?: string;
}

interface FrameProps extends Props {
    /** Lifts the footer above the keyboard, and reports the room that it takes there. */
    onStickyFooterLayout?: (height: number) => void;
}

/** The frame of a screen whose content scrolls by itself, such as a list. */
export function Screen({children, footer, backgroundColor, onStickyFooterLayout}: FrameProps) {
    const {colors} = useTheme().theme;
    const insets = useSafeAreaInsets();
    const background = {backgroundColor: backgroundColor ?? colors.background};

    return (
        <SafeAreaView style={[layout.fill, background]}>
            <OfflineBanner />
            <View style={layout.fill}>{children}</View>
            <KeyboardStickyView
                enabled={DOES_KEYBOARD_OVERLAP && onStickyFooterLayout !== undefined}
                offset={{opened: insets.bottom}}
                onLayout={event => onStickyFooterLayout?.(event.nativeEvent.layout.height)}
                style={background}>
                <ToastView />
                {footer ? <View style={[styles.footer, {borderTopColor: colors.border}]}>{footer}</View> : null}
            </KeyboardStickyView>
        </SafeAreaView>
    );
}

/** A screen of scrolling content that keeps the focused field and the footer above the keyboard. */
export function ScrollScreen({children, ...frameProps}: Props) {
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <Screen {...frameProps} onStickyFooterLayout={setFooterHeight}>
            <KeyboardAwareScrollView
                enabled={DOES_KEYBOARD_OVERLAP}
                bottomOffset={footerHeight + spacing.xxl}
                keyboardShouldPersistTaps="handled"
                style={layout.fill}
                contentContainerStyle={styles.content}>
                {children}
            </KeyboardAwareScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
    footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1},
});
