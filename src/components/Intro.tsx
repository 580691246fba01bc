import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsShortScreen} from '../hooks/useScreenSize';
import {layout} from '../styles/layout';
import {spacing} from '../styles/tokens';
import {PictureCircle} from './PictureCircle';
import {Text} from './Text';

export interface IntroProps {
    /** The name of a bundled picture, or an illustration. */
    picture: string | ReactNode;
    title: string;
    message: string;
}

/** A picture, a title and a sentence that say what a screen is for. */
export function Intro({picture, title, message}: IntroProps) {
    const pictureSize = useIsShortScreen() ? 80 : 120;

    return (
        <View style={layout.tightStack}>
            <View style={[layout.centered, styles.picture]}>
                {typeof picture === 'string' ? <PictureCircle imageName={picture} size={pictureSize} /> : picture}
            </View>
            <Text variant="title" role="heading" isCentered>
                {title}
            </Text>
            <Text tone="secondary" isCentered>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({picture: {marginBottom: spacing.md}});
