import {useColorScheme} from 'react-native';
import {darkPalette, lightPalette, type Palette} from '../../src/styles/theme';

/** Colors for the parts that stand for native views, which are outside every screen's theme provider. */
export function usePalette(): Palette {
    return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}
