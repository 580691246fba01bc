import {listShopRewards} from '../../src/entities/rewards';
import {buildReward} from '../support/builders';

test('the shop lists the rewards that are not archived, cheapest first', () => {
    const rewards = [{cost: 100}, {cost: 5, archived: true}, {cost: 25}].map(buildReward);

    expect(listShopRewards(rewards).map(({cost}) => cost)).toEqual([25, 100]);
});
