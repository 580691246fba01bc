import type {Reward, RewardImageName} from './types';

export const REWARD_IMAGE_LABELS: Record<RewardImageName, string> = {
    'reward-gift': 'Present',
    'reward-playground': 'Playground',
    'reward-books': 'Books',
    'reward-film': 'Film',
    'reward-bike': 'Bike',
    'reward-game': 'Video game',
    'reward-teddy': 'Teddy',
    'reward-paint': 'Paints',
    'reward-football': 'Football',
    'reward-swim': 'Swimming',
    'reward-zoo': 'Zoo',
    'reward-tent': 'Tent',
    'reward-music': 'Music',
    'reward-puzzle': 'Puzzle',
    'reward-bath': 'Bath',
    'reward-bedtime': 'Bedtime',
    'reward-balloon': 'Balloon',
    'reward-kite': 'Kite',
    'reward-train': 'Train',
    'reward-crown': 'Crown',
    'reward-ticket': 'Ticket',
    'reward-dice': 'Dice',
    'reward-beach': 'Beach',
    'reward-tablet': 'Tablet',
};

export const REWARD_IMAGE_NAMES = Object.keys(REWARD_IMAGE_LABELS) as RewardImageName[];

export interface RewardSuggestion {
    title: string;
    imageName: RewardImageName;
    costInPoints: number;
}

/** None is food: a treat as the prize would teach that the tasted food is the chore. */
export const REWARD_SUGGESTIONS: RewardSuggestion[] = [
    {title: 'Extra story', imageName: 'reward-books', costInPoints: 40},
    {title: 'Park trip', imageName: 'reward-playground', costInPoints: 60},
    {title: 'Bubble bath', imageName: 'reward-bath', costInPoints: 40},
    {title: 'Kitchen disco', imageName: 'reward-music', costInPoints: 40},
    {title: 'Build a den', imageName: 'reward-tent', costInPoints: 80},
    {title: 'Pick the board game', imageName: 'reward-dice', costInPoints: 80},
    {title: 'Stay up a bit later', imageName: 'reward-bedtime', costInPoints: 100},
    {title: 'Film night', imageName: 'reward-film', costInPoints: 160},
    {title: 'Go swimming', imageName: 'reward-swim', costInPoints: 240},
    {title: 'Day at the zoo', imageName: 'reward-zoo', costInPoints: 600},
];

/** The rewards on offer, cheapest first. */
export function listShopRewards(rewards: Reward[]): Reward[] {
    return rewards.filter(reward => !reward.archived).sort((first, second) => first.cost - second.cost);
}
