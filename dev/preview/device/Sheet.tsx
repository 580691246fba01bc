import {Pressable, StyleSheet, Text, View} from 'react-native';
import {create} from 'zustand';
import {radius, sizes, spacing, typography} from '../../../src/styles/tokens';
import {usePalette} from '../usePalette';

interface Choice<Value> {
    label: string;
    value: Value;
    isDestructive?: boolean;
}

interface SheetContent {
    title: string;
    message: string;
    buttons: {label: string; isDestructive?: boolean; onPress: () => void}[];
}

const useSheet = create<{content?: SheetContent}>(() => ({}));

/** Stands for a system dialog or sheet. Resolves to the value of the pressed choice. */
export function requestChoice<Value>(title: string, message: string, choices: Choice<Value>[]): Promise<Value> {
    return new Promise(resolve => {
        const buttons = choices.map(({value, ...button}) => ({
            ...button,
            onPress() {
                useSheet.setState({content: undefined});
                resolve(value);
            },
        }));
        useSheet.setState({content: {title, message, buttons}});
    });
}

export function Sheet() {
    const {content} = useSheet();
    const palette = usePalette();
    if (!content) {
        return null;
    }

    return (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <View role="dialog" aria-label={content.title} style={[styles.sheet, {backgroundColor: palette.surface}]}>
                <View style={styles.texts}>
                    <Text style={[typography.heading, styles.text, {color: palette.text}]}>{content.title}</Text>
                    <Text style={[typography.caption, styles.text, {color: palette.text}]}>{content.message}</Text>
                </View>
                {content.buttons.map(({label, isDestructive, onPress}) => (
                    <Pressable
                        key={label}
                        role="button"
                        onPress={onPress}
                        style={[styles.button, {borderColor: palette.border}]}>
                        <Text
                            style={[typography.strong, {color: isDestructive ? palette.danger : palette.primaryText}]}>
                            {label}
                        </Text>
                    </Pressable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: {alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(0, 0, 0, 0.45)'},
    sheet: {width: 280, borderRadius: radius.control},
    texts: {gap: spacing.xs, padding: spacing.lg},
    text: {textAlign: 'center'},
    button: {alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget, borderTopWidth: 1},
});
