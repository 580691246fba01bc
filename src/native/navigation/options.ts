import {
    type Options,
    OptionsModalPresentationStyle,
    type OptionsTopBarBackButton,
    type OptionsTopBarButton,
} from 'react-native-navigation';
import {barIcons} from '../../navigation/barIcons';
import type {Destination} from '../../navigation/Navigator';
import {type BarButton, routes, tabs} from '../../navigation/routes';
import {darkPalette, lightPalette, type Palette} from '../../styles/theme';
import {brandColors, fonts, typography} from '../../styles/tokens';

export const ACTION_BUTTON_ID = 'action';
export const CLOSE_BUTTON_ID = 'close';

/** A color that the native bars resolve themselves when the system theme changes. */
function getThemeColor(name: keyof Palette) {
    return {light: lightPalette[name], dark: darkPalette[name]};
}

/** A system bar that shows the screen behind it. Android picks its icons' color by the RGB channels, also at alpha 0. */
function buildTransparentBar({light, dark}: {light: string; dark: string}) {
    return {drawBehind: true, backgroundColor: {light: `${light}00`, dark: `${dark}00`}};
}

function buildBackButton(): OptionsTopBarBackButton {
    return {
        color: getThemeColor('primaryText'),
        displayMode: 'minimal',
        accessibilityLabel: 'Back',
        testID: 'backButton',
    };
}

export function buildDefaultOptions(): Options {
    return {
        layout: {
            orientation: ['portrait'],
            backgroundColor: getThemeColor('background'),
            componentBackgroundColor: getThemeColor('background'),
        },
        // Without a `style`, the icons follow the system theme on iOS and this color on Android.
        statusBar: {backgroundColor: getThemeColor('background')},
        topBar: {
            noBorder: true,
            elevation: 0,
            drawBehind: false,
            background: {color: getThemeColor('background')},
            title: {fontFamily: fonts.display, fontSize: 19, color: getThemeColor('text'), alignment: 'center'},
            backButton: buildBackButton(),
        },
        bottomTabs: {
            drawBehind: false,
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
    const background = getThemeColor('background');
    if (presentation === 'fullScreen') {
        const revealBackground = {light: brandColors.revealEdge, dark: brandColors.revealEdge};
        return {
            topBar: {visible: false},
            modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
            layout: {componentBackgroundColor: brandColors.revealEdge},
            statusBar: {...buildTransparentBar(revealBackground), style: 'light'},
            navigationBar: buildTransparentBar(revealBackground),
        };
    }
    if (title === undefined) {
        return {
            topBar: {visible: false},
            statusBar: buildTransparentBar(background),
            navigationBar: buildTransparentBar(background),
        };
    }
    const showsTabs = tabs.some(({routeName}) => routeName === name);
    return {
        // Android's tabs need the bar's inset. A screen pushed over them would receive it twice, so it draws behind.
        navigationBar: showsTabs
            ? {drawBehind: false, backgroundColor: getThemeColor('surface')}
            : buildTransparentBar(background),
        topBar: {
            title: {text: title},
            ...(isModalRoot && {leftButtons: [buildButton(CLOSE_BUTTON_ID, {label: 'Cancel'})]}),
            ...(button && {rightButtons: [buildButton(ACTION_BUTTON_ID, button)]}),
        },
    };
}

export function buildCloseGuardOptions(isGuarded: boolean): Options {
    const closesItself = !isGuarded;
    return {
        popGesture: closesItself,
        modal: {swipeToDismiss: closesItself},
        // Android rebuilds the back button from the merged options alone, without the defaults.
        topBar: {backButton: {...buildBackButton(), popStackOnPress: closesItself}},
        hardwareBackButton: {popStackOnPress: closesItself, dismissModalOnPress: closesItself},
    };
}
