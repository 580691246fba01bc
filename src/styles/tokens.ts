/** Design values that are the same in the light and the dark theme. */

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {small: 12, compactControl: 14, control: 18, card: 24, round: 999} as const;

export const sizes = {border: 2, buttonEdge: 4, touchTarget: 44, button: 54, icon: 22, smallIcon: 16} as const;

export const fonts = {
    display: 'Fredoka-SemiBold',
    regular: 'Nunito-SemiBold',
    bold: 'Nunito-Bold',
    extraBold: 'Nunito-ExtraBold',
} as const;

/** Body text follows the system text size up to 200%. Titles start large and labels sit in grids, so they grow less. */
export const maxFontScales = {
    [fonts.display]: 1.5,
    [fonts.regular]: 2,
    [fonts.bold]: 1.6,
    [fonts.extraBold]: 1.3,
} as const;

export const typography = {
    hero: {fontFamily: fonts.display, fontSize: 42, lineHeight: 50},
    display: {fontFamily: fonts.display, fontSize: 32, lineHeight: 38},
    title: {fontFamily: fonts.display, fontSize: 24, lineHeight: 30},
    heading: {fontFamily: fonts.display, fontSize: 18, lineHeight: 23},
    subheading: {fontFamily: fonts.display, fontSize: 16, lineHeight: 20},
    body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
    strong: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
    caption: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
    label: {fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19},
    smallLabel: {fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 15},
} as const;

/** The display font's Q is easily misread, which a code cannot afford. */
export const codeFont = {fontFamily: fonts.extraBold, fontSize: 22, letterSpacing: 2} as const;

export const brandColors = {
    ink: '#2B2140',
    white: '#FFFFFF',
    primary: '#17804F',
    primaryShadow: '#0F5E39',
    leaf: '#2FA65A',
    accent: '#FFC53D',
    accentShadow: '#D99A00',
    crate: '#5B3FD1',
    crateShadow: '#4029A3',
    revealCenter: '#7250E6',
    revealEdge: '#2C1B6B',
    revealPanel: 'rgba(255, 255, 255, 0.14)',
    revealTrack: 'rgba(0, 0, 0, 0.3)',
    alert: '#C62F35',
    alertShadow: '#8E1D22',
    target: '#C2410C',
    apple: '#000000',
    appleShadow: '#3A3A3C',
    facebook: '#0866FF',
    facebookShadow: '#0649B8',
} as const;

/** Pale backgrounds of artwork. Text on them is `brandColors.ink` in both themes. */
export const tints = {
    vegetables: '#DDF4D5',
    fruit: '#FFE1DE',
    grains: '#FFEFC7',
    protein: '#FFE3CC',
    dairy: '#DCEEFF',
    dishes: '#FFE3F1',
    habits: '#E9E2FF',
} as const;

export const frameGradients = {
    rare: ['#7FDBFF', '#2F7BF5'],
    superRare: ['#FF8FA3', '#FFC53D', '#6FDC8C', '#5CC8FF', '#C77DFF'],
    quest: ['#FFE38A', '#E8A200'],
} as const;

export const confettiColors = ['#FF7EB0', '#FFC53D', '#7BDC6B', '#5CD3FF'] as const;
