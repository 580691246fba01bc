import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {radius, spacing} from '../styles/tokens';
import {Artwork} from './Artwork';
import {RaisedSurface} from './RaisedSurface';
import {Text} from './Text';
import type {PressHandler} from './Touchable';

interface Props {
    label: string;
    imageName: string;
    imageSize: number;
    onPress: PressHandler;
}

/** A large button that a picture explains. It shares a row equally with its siblings. */
export function PictureButton({label, imageName, imageSize, onPress}: Props) {
    return (
        <RaisedSurface
            label={label}
            variant="secondary"
            cornerRadius={radius.card}
            onPress={onPress}
            style={layout.fill}
            faceStyle={styles.face}>
            {color => (
                <>
                    <Artwork name={imageName} size={imageSize} />
                    <Text variant="heading" isCentered style={{color}}>
                        {label}
                    </Text>
                </>
            )}
        </RaisedSurface>
    );
}

const styles = StyleSheet.create({face: {gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.xs}});
