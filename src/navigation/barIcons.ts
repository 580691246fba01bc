/** Native bars take bitmap icons. */
export const barIcons = {
    award: require('../../assets/icons/award.png'),
    chefHat: require('../../assets/icons/chef-hat.png'),
    ellipsis: require('../../assets/icons/ellipsis.png'),
    house: require('../../assets/icons/house.png'),
    settings: require('../../assets/icons/settings.png'),
    share: require('../../assets/icons/share.png'),
    userPlus: require('../../assets/icons/user-plus.png'),
};

export type BarIconName = keyof typeof barIcons;
