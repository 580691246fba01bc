import {makeStyles} from '@rneui/themed';
import type {ComponentProps} from 'react';
import {PictureSquare} from './PictureSquare';
import {Touchable} from './Touchable';

const RING_WIDTH = 3;
const RING_GAP = 2;

interface Props extends ComponentProps<typeof PictureSquare> {
    label: string;
    isSelected: boolean;
    onPress: () => void;
}

/** One of several pictures, ringed when chosen. */
export function PictureChoice({label, isSelected, onPress, ...pictureProps}: Props) {
    const styles = useStyles();

    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.ring, {borderRadius: pictureProps.size * 0.42}, isSelected && styles.selectedRing]}>
            <PictureSquare {...pictureProps} />
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    ring: {margin: -RING_GAP, padding: RING_GAP, borderWidth: RING_WIDTH, borderColor: 'transparent'},
    selectedRing: {borderColor: colors.primaryText},
}));
