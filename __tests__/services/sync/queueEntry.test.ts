import {parseJson} from '../../../src/services/parseJson';
import {queueEntrySchema} from '../../../src/services/sync/queueEntry';

function buildEditEntry(fields, delivery = {state: 'pending'}) {
    return {id: 1, operation: {type: 'edit', childId: 'child', awardId: 'award', fields}, delivery};
}

test('a stored edit tells a cleared field from an absent one', () => {
    const text = JSON.stringify(buildEditEntry({rating: null}));

    const entry = parseJson(text, queueEntrySchema);

    expect(entry.operation.fields).toStrictEqual({rating: null});
});

test('a stored refusal keeps a code and details that this build does not know', () => {
    const delivery = {state: 'failed', causeId: 1, status: 409, errorCode: 'newCode', details: {newDetail: 3}};
    const text = JSON.stringify(buildEditEntry({rating: 'liked'}, delivery));

    const entry = parseJson(text, queueEntrySchema);

    expect(entry.delivery).toMatchObject({errorCode: 'newCode', details: {newDetail: 3}});
});

test('a stored edit with an invalid value is rejected', () => {
    const text = JSON.stringify(buildEditEntry({rating: 'adored'}));

    expect(parseJson(text, queueEntrySchema)).toBeNull();
});
