import type {BarIconName} from './barIcons';
import type {RouteName} from './routeProps';

/** Who holds the phone: nobody signed in, an adult, or a child in child mode. */
export type Audience = 'signedOut' | 'adult' | 'child';

export interface BarButton {
    label: string;
    iconName?: BarIconName;
    /** A caption in the button's position, such as "2 of 3". */
    isCaption?: boolean;
}

interface RouteDefinition {
    /** A route without a title has no top bar. */
    title?: string | ((childName: string) => string);
    button?: BarButton;
    /** A route without a presentation is pushed. */
    presentation?: 'modal' | 'fullScreen';
    /** Defaults to adults alone, so that a new route is closed to child mode until it opts in. */
    audiences?: Audience[];
}

const SIGNED_OUT: Audience[] = ['signedOut'];
const CHILD: Audience[] = ['child'];
const ADULT_AND_CHILD: Audience[] = ['adult', 'child'];

function buildStepCaption(stepNumber: number): BarButton {
    return {label: `${stepNumber} of 3`, isCaption: true};
}

export const routes: Record<RouteName, RouteDefinition> = {
    Launch: {audiences: ['signedOut', 'adult', 'child']},
    'Auth/SignIn': {audiences: SIGNED_OUT},
    'Auth/Email': {title: 'Sign in by email', audiences: SIGNED_OUT},
    'Auth/Code': {title: 'Sign in by email', audiences: SIGNED_OUT},
    'Family/Home': {title: 'Family', button: {label: 'New child', iconName: 'userPlus'}},
    'Family/FailedOperations': {title: "Couldn't be saved"},
    'Children/New': {title: 'New explorer', presentation: 'modal'},
    'Children/Edit': {title: 'Edit profile', presentation: 'modal'},
    'Children/Show': {title: name => name, button: {label: 'More', iconName: 'ellipsis'}},
    'Children/Manage': {title: name => `About ${name}`},
    'Children/Badge': {title: 'Badge', audiences: ADULT_AND_CHILD},
    'Foods/Settings': {title: name => `${name}’s foods`},
    'Foods/Pick': {title: 'Which food?', presentation: 'modal'},
    'Foods/New': {title: 'New food'},
    'Awards/PickChild': {title: 'Who was brave?', presentation: 'modal', button: buildStepCaption(1)},
    'Awards/PickBadge': {title: name => `What did ${name} try?`, presentation: 'modal', button: buildStepCaption(2)},
    'Awards/Pack': {title: 'Pack the crate', presentation: 'modal', button: buildStepCaption(3)},
    'Awards/Show': {title: 'Diary entry'},
    'Crates/Open': {presentation: 'fullScreen', audiences: ADULT_AND_CHILD},
    'Badges/List': {title: 'Badges'},
    'Badges/Show': {title: 'Badge'},
    'Badges/New': {title: 'Badge Studio', presentation: 'modal'},
    'Badges/Share': {title: 'Share badge'},
    'Badges/Redeem': {title: 'Redeem a badge', presentation: 'modal'},
    'Recipes/List': {title: 'Recipe ideas'},
    'Recipes/Show': {title: 'Recipe', audiences: ADULT_AND_CHILD},
    'Rewards/New': {title: 'New reward', presentation: 'modal'},
    'Rewards/Edit': {title: 'Edit reward', presentation: 'modal'},
    'Rewards/Redeem': {title: 'Ask a grown-up', presentation: 'modal', audiences: ADULT_AND_CHILD},
    'Redemptions/Show': {title: 'Reward'},
    'Diary/Progress': {title: name => `${name}’s progress`, button: {label: 'Export diary', iconName: 'share'}},
    'Diary/Food': {title: name => `${name}’s tries`},
    'ChildMode/Start': {title: name => `Hand to ${name}`, presentation: 'modal'},
    'ChildMode/Home': {audiences: CHILD},
    'ChildMode/Badges': {title: 'My badges', audiences: CHILD},
    'ChildMode/Quests': {title: 'My quests', audiences: CHILD},
    'ChildMode/Rewards': {title: 'My rewards', audiences: CHILD},
    'ChildMode/Recipes': {title: 'Ideas to try', audiences: CHILD},
    'ChildMode/Leaderboard': {title: 'Our team', audiences: CHILD},
    'ChildMode/Leave': {title: 'Ask a grown-up', presentation: 'modal', audiences: CHILD},
    'Pin/Change': {title: 'Your PIN', presentation: 'modal'},
    'Pin/Reset': {title: 'Forgot PIN', audiences: ADULT_AND_CHILD},
    'Sharing/List': {title: name => `Sharing ${name}`},
    'Sharing/Invite': {title: 'Invite someone', presentation: 'modal'},
    'Sharing/Accept': {title: 'Invitation', presentation: 'modal'},
    'Settings/List': {title: 'Settings'},
    'Settings/Name': {title: 'Your name', presentation: 'modal'},
    'Settings/Notifications': {title: 'Notifications'},
    'Settings/About': {title: 'About'},
    'Settings/DeleteAccount': {title: 'Delete account', presentation: 'modal'},
};

export const tabs: {routeName: RouteName; label: string; iconName: BarIconName}[] = [
    {routeName: 'Family/Home', label: 'Family', iconName: 'house'},
    {routeName: 'Badges/List', label: 'Badges', iconName: 'award'},
    {routeName: 'Recipes/List', label: 'Recipes', iconName: 'chefHat'},
    {routeName: 'Settings/List', label: 'Settings', iconName: 'settings'},
];
