import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import {barIcons} from '../../../src/navigation/barIcons';
import {tabs} from '../../../src/navigation/routes';
import {spacing, typography} from '../../../src/styles/tokens';
import {usePalette} from '../usePalette';

export function TabBar({tabIndex, onSelect}: {tabIndex: number; onSelect: (tabIndex: number) => void}) {
    const palette = usePalette();

    return (
        <View role="navigation" style={[styles.bar, {backgroundColor: palette.surface, borderColor: palette.border}]}>
            {tabs.map(({label, iconName}, index) => {
                const color = index === tabIndex ? palette.primaryText : palette.textSecondary;
                return (
                    <Pressable key={label} role="link" onPress={() => onSelect(index)} style={styles.tab}>
                        <Image source={barIcons[iconName]} tintColor={color} />
                        <Text style={[typography.smallLabel, {color}]}>{label}</Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', borderTopWidth: 1},
    tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
});
