import {Avatar} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {getInitials} from '../entities/wording';
import {brandColors, fonts} from '../styles/tokens';

export function InitialsAvatar({name, size}: {name: string; size: number}) {
    return (
        <Avatar
            rounded
            size={size}
            title={getInitials(name)}
            containerStyle={styles.circle}
            titleStyle={[styles.initials, {fontSize: size * 0.4}]}
        />
    );
}

const styles = StyleSheet.create({circle: {backgroundColor: brandColors.crate}, initials: {fontFamily: fonts.display}});
