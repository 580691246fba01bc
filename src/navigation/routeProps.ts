type NoProps = Record<never, never>;

export interface ChildProps {
    childId: string;
}

export interface RouteProps {
    Launch: NoProps;
    'Auth/SignIn': NoProps;
    'Auth/Email': NoProps;
    'Auth/Code': {email: string};
    'Family/Home': NoProps;
    'Family/FailedOperations': NoProps;
    'Children/New': NoProps;
    'Children/Edit': ChildProps;
    'Children/Show': ChildProps;
    'Children/Manage': ChildProps;
    'Children/Badge': ChildProps & {badgeId: string};
    'Foods/Settings': ChildProps;
    'Foods/Pick': {onPick: (foodId: string) => void};
    'Foods/New': {initialName: string; onCreate: (foodId: string) => void};
    'Awards/PickChild': NoProps;
    'Awards/PickBadge': ChildProps;
    'Awards/Pack': ChildProps & {
        badgeId: string;
        initialNote?: string;
        siblingIds?: string[];
        /** Present when the badge picker is below this screen, so that another award can follow. */
        onAddAnother?: (siblingIds: string[]) => void;
    };
    'Awards/Show': ChildProps & {awardId: string};
    'Crates/Open': ChildProps;
    'Badges/List': NoProps;
    'Badges/Show': {badgeId: string};
    'Badges/New': NoProps;
    'Badges/Share': {badgeId: string};
    'Badges/Redeem': {shareCode?: string};
    'Recipes/List': NoProps;
    'Recipes/Show': ChildProps & {recipeId: string};
    'Rewards/New': ChildProps;
    'Rewards/Edit': ChildProps & {rewardId: string};
    'Rewards/Redeem': ChildProps & {rewardId: string};
    'Redemptions/Show': ChildProps & {redemptionId: string};
    'Diary/Progress': ChildProps;
    'Diary/Food': ChildProps & {foodId: string};
    'ChildMode/Start': ChildProps & {opensCrate: boolean};
    'ChildMode/Home': ChildProps;
    'ChildMode/Badges': ChildProps;
    'ChildMode/Quests': ChildProps;
    'ChildMode/Rewards': ChildProps;
    'ChildMode/Recipes': ChildProps;
    'ChildMode/Leaderboard': ChildProps;
    'ChildMode/Leave': NoProps;
    'Pin/Change': NoProps;
    'Pin/Reset': NoProps;
    'Sharing/List': ChildProps;
    'Sharing/Invite': ChildProps;
    'Sharing/Accept': {inviteCode?: string};
    'Settings/List': NoProps;
    'Settings/Name': NoProps;
    'Settings/Notifications': NoProps;
    'Settings/About': NoProps;
    'Settings/DeleteAccount': NoProps;
}

export type RouteName = keyof RouteProps;
