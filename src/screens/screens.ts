import type {ComponentType} from 'react';
import type {RouteName, RouteProps} from '../navigation/routeProps';
import {EnterCode} from './Auth/Code';
import {EnterEmail} from './Auth/Email';
import {SignIn} from './Auth/SignIn';
import {PackCrate} from './Awards/Pack';
import {PickBadge} from './Awards/PickBadge';
import {PickChild} from './Awards/PickChild';
import {ShowAward} from './Awards/Show';
import {BadgeList} from './Badges/List';
import {NewBadge} from './Badges/New';
import {RedeemBadge} from './Badges/Redeem';
import {ShareBadge} from './Badges/Share';
import {ShowBadge} from './Badges/Show';
import {ChildBadges} from './ChildMode/Badges';
import {ChildHome} from './ChildMode/Home';
import {ChildLeaderboard} from './ChildMode/Leaderboard';
import {LeaveChildMode} from './ChildMode/Leave';
import {ChildQuests} from './ChildMode/Quests';
import {ChildRecipes} from './ChildMode/Recipes';
import {ChildRewards} from './ChildMode/Rewards';
import {StartChildMode} from './ChildMode/Start';
import {ShowChildBadge} from './Children/Badge';
import {EditChild} from './Children/Edit';
import {ManageChild} from './Children/Manage';
import {NewChild} from './Children/New';
import {ShowChild} from './Children/Show';
import {OpenCrate} from './Crates/Open';
import {FoodTimeline} from './Diary/Food';
import {ShowProgress} from './Diary/Progress';
import {FailedOperations} from './Family/FailedOperations';
import {Home} from './Family/Home';
import {NewFood} from './Foods/New';
import {PickFood} from './Foods/Pick';
import {FoodSettings} from './Foods/Settings';
import {Launch} from './Launch';
import {ChangePin} from './Pin/Change';
import {ResetPin} from './Pin/Reset';
import {RecipeList} from './Recipes/List';
import {ShowRecipe} from './Recipes/Show';
import {ShowRedemption} from './Redemptions/Show';
import {EditReward} from './Rewards/Edit';
import {NewReward} from './Rewards/New';
import {RedeemReward} from './Rewards/Redeem';
import {About} from './Settings/About';
import {DeleteAccount} from './Settings/DeleteAccount';
import {SettingsList} from './Settings/List';
import {EditName} from './Settings/Name';
import {NotificationSettings} from './Settings/Notifications';
import {AcceptInvitation} from './Sharing/Accept';
import {InviteMember} from './Sharing/Invite';
import {MemberList} from './Sharing/List';

/** Each screen is registered under its path. */
export const screens: {[Name in RouteName]: ComponentType<RouteProps[Name]>} = {
    'Auth/Code': EnterCode,
    'Auth/Email': EnterEmail,
    'Auth/SignIn': SignIn,
    'Awards/Pack': PackCrate,
    'Awards/PickBadge': PickBadge,
    'Awards/PickChild': PickChild,
    'Awards/Show': ShowAward,
    'Badges/List': BadgeList,
    'Badges/New': NewBadge,
    'Badges/Redeem': RedeemBadge,
    'Badges/Share': ShareBadge,
    'Badges/Show': ShowBadge,
    'ChildMode/Badges': ChildBadges,
    'ChildMode/Home': ChildHome,
    'ChildMode/Leaderboard': ChildLeaderboard,
    'ChildMode/Leave': LeaveChildMode,
    'ChildMode/Quests': ChildQuests,
    'ChildMode/Recipes': ChildRecipes,
    'ChildMode/Rewards': ChildRewards,
    'ChildMode/Start': StartChildMode,
    'Children/Badge': ShowChildBadge,
    'Children/Edit': EditChild,
    'Children/Manage': ManageChild,
    'Children/New': NewChild,
    'Children/Show': ShowChild,
    'Crates/Open': OpenCrate,
    'Diary/Food': FoodTimeline,
    'Diary/Progress': ShowProgress,
    'Family/FailedOperations': FailedOperations,
    'Family/Home': Home,
    'Foods/New': NewFood,
    'Foods/Pick': PickFood,
    'Foods/Settings': FoodSettings,
    Launch,
    'Pin/Change': ChangePin,
    'Pin/Reset': ResetPin,
    'Recipes/List': RecipeList,
    'Recipes/Show': ShowRecipe,
    'Redemptions/Show': ShowRedemption,
    'Rewards/Edit': EditReward,
    'Rewards/New': NewReward,
    'Rewards/Redeem': RedeemReward,
    'Settings/About': About,
    'Settings/DeleteAccount': DeleteAccount,
    'Settings/List': SettingsList,
    'Settings/Name': EditName,
    'Settings/Notifications': NotificationSettings,
    'Sharing/Accept': AcceptInvitation,
    'Sharing/Invite': InviteMember,
    'Sharing/List': MemberList,
};
