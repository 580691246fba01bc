import {pickChanges} from '../../src/entities/changes';

test('keeps only the values that differ from the original', () => {
    expect(pickChanges({id: 'reward', title: 'Park', cost: 25}, {title: 'Zoo', cost: 25})).toEqual({title: 'Zoo'});
});
