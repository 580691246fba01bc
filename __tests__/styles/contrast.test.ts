import {AVATARS} from '../../src/entities/avatars';
import {darkPalette, lightPalette} from '../../src/styles/theme';
import {brandColors, frameGradients, tints} from '../../src/styles/tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a #RRGGBB `color`, as WCAG 2 defines it. */
function calculateLuminance(color) {
    const [red, green, blue] = [1, 3, 5]
        .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
    const luminances = colors.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula gives the known contrast of #767676 on white', () => {
    expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
    ['light', lightPalette],
    ['dark', darkPalette],
])('in the %s theme', (_mode, palette) => {
    test.each([
        ['text', 'background'],
        ['text', 'surface'],
        ['text', 'primarySurface'],
        ['text', 'dangerSurface'],
        ['text', 'infoSurface'],
        ['textSecondary', 'background'],
        ['textSecondary', 'surface'],
        ['textSecondary', 'track'],
        ['primaryText', 'background'],
        ['primaryText', 'surface'],
        ['primaryText', 'primarySurface'],
        ['danger', 'background'],
        ['danger', 'surface'],
        ['dangerText', 'dangerSurface'],
        ['warningText', 'warningSurface'],
        ['infoText', 'infoSurface'],
    ])('%s is legible on %s', (textName, backgroundName) => {
        expect(calculateContrast(palette[textName], palette[backgroundName])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
});

test.each([
    ['white', 'primary'],
    ['white', 'crate'],
    ['white', 'alert'],
    ['white', 'target'],
    ['white', 'apple'],
    ['white', 'facebook'],
    ['white', 'ink'],
    ['white', 'revealCenter'],
    ['white', 'revealEdge'],
    ['ink', 'accent'],
])('the brand color %s is legible on %s', (textName, backgroundName) => {
    const contrast = calculateContrast(brandColors[textName], brandColors[backgroundName]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('ink is legible on every tint, avatar color and rarity label', () => {
    const backgrounds = [
        ...Object.values(tints),
        ...AVATARS.flatMap(({color, paleColor}) => [color, paleColor]),
        lightPalette.frame,
        frameGradients.rare[0],
    ];

    expect(backgrounds.filter(color => calculateContrast(brandColors.ink, color) < MIN_TEXT_CONTRAST)).toEqual([]);
});
