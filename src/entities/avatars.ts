interface Avatar {
    color: string;
    paleColor: string;
    label: string;
    imageName: string;
}

/** Each color has its own animal, so that a child who cannot read finds their card. */
export const AVATARS: [Avatar, ...Avatar[]] = [
    {color: '#FFD3A8', paleColor: '#FFE9D4', label: 'Orange fox', imageName: 'avatar-fox'},
    {color: '#C2E5FF', paleColor: '#DCEEFF', label: 'Blue whale', imageName: 'avatar-whale'},
    {color: '#CDEFC0', paleColor: '#E4F7DC', label: 'Green frog', imageName: 'avatar-frog'},
    {color: '#DACBFF', paleColor: '#ECE5FF', label: 'Purple rabbit', imageName: 'avatar-rabbit'},
    {color: '#FFE59A', paleColor: '#FFF2CC', label: 'Yellow lion', imageName: 'avatar-lion'},
    {color: '#FFD0E8', paleColor: '#FFE7F3', label: 'Pink unicorn', imageName: 'avatar-unicorn'},
    {color: '#BFEFE6', paleColor: '#DFF7F2', label: 'Mint panda', imageName: 'avatar-panda'},
    {color: '#FFC9C4', paleColor: '#FFE4E1', label: 'Coral octopus', imageName: 'avatar-octopus'},
];

export function getAvatar(color: string): Avatar {
    return AVATARS.find(avatar => avatar.color === color.toUpperCase()) ?? AVATARS[0];
}

/** Prefers a color that is not in `usedColors`. */
export function suggestAvatarColor(usedColors: string[]): string {
    return (AVATARS.find(({color}) => !usedColors.includes(color)) ?? AVATARS[0]).color;
}
