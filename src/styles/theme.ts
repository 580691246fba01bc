import {createTheme} from '@rneui/themed';
import {brandColors} from './tokens';

export const lightPalette = {
    background: '#FFF8EE',
    surface: '#FFFFFF',
    border: '#F0E4D2',
    track: '#F1E8D8',
    raised: '#FFFFFF',
    disabledSurface: '#F1E8D8',
    halo: '#FFEBBB',
    frame: '#F0DDBC',
    unearnedFrame: '#EBE4D9',
    unearnedFace: '#F4F0E9',
    text: '#2B2140',
    textSecondary: '#655C75',
    primaryText: '#157347',
    primarySurface: '#E2F5E7',
    danger: '#C62F35',
    dangerText: '#961B20',
    dangerSurface: '#FFE1DE',
    warningText: '#6B4A00',
    warningSurface: '#FFEFC7',
    infoText: '#4A2FBD',
    infoSurface: '#E9E2FF',
    chartSecondary: '#BCE5C3',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
    background: '#1B152B',
    surface: '#292140',
    border: '#3B3157',
    track: '#3B3157',
    raised: '#574A7D',
    disabledSurface: '#221B36',
    halo: '#342863',
    frame: '#E4CFA6',
    unearnedFrame: '#3B3157',
    unearnedFace: '#332A4D',
    text: '#FFF8EE',
    textSecondary: '#B8AFCB',
    primaryText: '#5BD08A',
    primarySurface: '#1C3D35',
    danger: '#FF8A8E',
    dangerText: '#FFB8BA',
    dangerSurface: '#4A2236',
    warningText: '#FFDD8A',
    warningSurface: '#43351F',
    infoText: '#CDBFFF',
    infoSurface: '#342863',
    chartSecondary: '#35654F',
};

declare module '@rneui/themed' {
    export interface Colors extends Palette {}
}

/** Adds the color names that the @rneui components read. */
function buildColors(palette: Palette) {
    return {
        ...palette,
        primary: brandColors.primary,
        black: palette.text,
        grey3: palette.textSecondary,
        grey4: palette.track,
        divider: palette.border,
        error: palette.danger,
    };
}

export const lightTheme = createTheme({mode: 'light', lightColors: buildColors(lightPalette)});
export const darkTheme = createTheme({mode: 'dark', darkColors: buildColors(darkPalette)});
