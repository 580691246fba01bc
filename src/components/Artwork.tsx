import {useTheme} from '@rneui/themed';
import {Image, type ImageStyle, type StyleProp, StyleSheet} from 'react-native';
import {artwork, grayArtwork} from '../generated/artwork';

const colorSources: Partial<Record<string, number>> = artwork;
const graySources: Partial<Record<string, number>> = grayArtwork;

/** The server's catalog can name a picture that this release does not bundle yet. */
const FALLBACK_NAME = 'something-new';

interface Props {
    name: string;
    size: number;
    isGray?: boolean;
    style?: StyleProp<ImageStyle>;
}

/** A bundled picture. It is decoration: the control or text beside it carries the label. */
export function Artwork({name, size, isGray = false, style}: Props) {
    const isDarkMode = useTheme().theme.mode === 'dark';
    const sources = isGray ? graySources : colorSources;
    return (
        <Image
            aria-hidden
            source={sources[name] ?? sources[FALLBACK_NAME]}
            fadeDuration={0}
            style={[{width: size, height: size}, isGray && isDarkMode && styles.faded, style]}
        />
    );
}

const styles = StyleSheet.create({faded: {opacity: 0.4}});
