import {type Options, OptionsModalPresentationStyle, type OptionsTopBarButton} from 'react-native-navigation';
import {barIcons} from '../../navigation/barIcons';
import type {Destination} from '../../navigation/Navigator';
import {type BarButton, routes} from '../../navigation/routes';
import {darkPalette, lightPalette, type Palette} from '../../styles/theme';
import {brandColors, fonts, typography} from '../../styles/tokens';

export const ACTION_BUTTON_ID = 'action';
export const CLOSE_BUTTON_ID = 'close';

const TRANSPARENT_NAVIGATION_BAR = {drawBehind: true, backgroundColor: 'transparent'};

/** A color that the native bars resolve themselves when the system theme changes. */
function getThemeColor(name: keyof Palette) {
    return {light: lightPalette[name], dark: darkPalette[name]};
}

export function buildDefaultOptions(isDarkMode: boolean): Options {
    return {
        layout: {
            orientation: ['portrait'],
            backgroundColor: getThemeColor('background'),
            componentBackgroundColor: getThemeColor('background'),
        },
        statusBar: {style: isDarkMode ? 'light' : 'dark', backgroundColor: 'transparent'},
        // Behind Android's navigation bar, the bottom tabs would get no inset.
        navigationBar: {visible: true, drawBehind: false, backgroundColor: getThemeColor('surface')},
        topBar: {
            noBorder: true,
            elevation: 0,
            drawBehind: false,
            background: {color: getThemeColor('background')},
            title: {fontFamily: fonts.display, fontSize: 19, color: getThemeColor('text'), alignment: 'center'},
            backButton: {
                color: getThemeColor('primaryText'),
                displayMode: 'minimal',
                accessibilityLabel: 'Back',
                testID: 'backButton',
            },
        },
        bottomTabs: {
            backgroundColor: getThemeColor('surface'),
            titleDisplayMode: 'alwaysShow',
            tabsAttachMode: 'onSwitchToTab',
        },
        bottomTab: {
            fontFamily: fonts.extraBold,
            iconColor: getThemeColor('textSecondary'),
            textColor: getThemeColor('textSecondary'),
            selectedIconColor: getThemeColor('primaryText'),
            selectedTextColor: getThemeColor('primaryText'),
        },
    };
}

export function buildButton(id: string, {label, iconName, isCaption = false}: BarButton): OptionsTopBarButton {
    return {
        id,
        text: label,
        accessibilityLabel: label,
        icon: iconName && barIcons[iconName],
        enabled: !isCaption,
        hideSharedBackground: isCaption,
        allCaps: false,
        fontFamily: fonts.extraBold,
        fontSize: typography.body.fontSize,
        color: getThemeColor('primaryText'),
        disabledColor: getThemeColor('primaryText'),
    };
}

export function buildScreenOptions({name, title}: Destination, isModalRoot: boolean): Options {
    const {button, presentation} = routes[name];
    if (presentation === 'fullScreen') {
        return {
            topBar: {visible: false},
            modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
            layout: {componentBackgroundColor: brandColors.revealEdge},
            statusBar: {style: 'light', drawBehind: true},
            navigationBar: TRANSPARENT_NAVIGATION_BAR,
        };
    }
    if (title === undefined) {
        return {topBar: {visible: false}, statusBar: {drawBehind: true}, navigationBar: TRANSPARENT_NAVIGATION_BAR};
    }
    return {
        topBar: {
            title: {text: title},
            ...(isModalRoot && {leftButtons: [buildButton(CLOSE_BUTTON_ID, {label: 'Cancel'})]}),
            ...(button && {rightButtons: [buildButton(ACTION_BUTTON_ID, button)]}),
        },
    };
}
