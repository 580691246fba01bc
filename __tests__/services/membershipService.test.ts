import {createCarrotAward, setUpFamily, setUpSharedChild, startSignedInApp, waitUntilIdle} from './harness';

const inviteCarer = (app, child) =>
    app.memberships.inviteMember({childId: child.id, email: 'gran@example.com', role: 'carer'});

test('an invitation is cached without its code', async () => {
    const {server, app, child} = await setUpFamily();
    server.network.holdNextRequest('GET /sync');

    const {inviteCode} = await inviteCarer(app, child);

    expect(app.getState().memberships[child.id][1]).toMatchObject({email: 'gran@example.com', status: 'invited'});
    expect(JSON.stringify([...app.device.storage.entries])).not.toContain(inviteCode);
});

test('the shared child is in the store when accepting resolves', async () => {
    const {server, app, child} = await setUpFamily();
    const {inviteCode} = await inviteCarer(app, child);
    const carerApp = await startSignedInApp(server, 'carer');

    await carerApp.memberships.acceptInvitation(inviteCode);

    expect(carerApp.getState().children).toMatchObject([{name: 'Mia', role: 'carer'}]);
});

test('resending an invitation adds no second row', async () => {
    const {app, child} = await setUpFamily();
    const invitation = await inviteCarer(app, child);

    await app.memberships.resendInvitation(invitation.id);

    expect(app.getState().memberships[child.id]).toMatchObject([{isFamilyOwner: true}, {status: 'invited'}]);
});

test("revoking removes the child from the carer's open app", async () => {
    const {app, carerApp, membership} = await setUpSharedChild();

    await app.memberships.revokeMembership(membership);
    await waitUntilIdle();

    expect(carerApp.getState().children).toEqual([]);
});

test('a carer who leaves sends their queued award first', async () => {
    const {server, carerApp, child} = await setUpSharedChild();
    server.network.dropNextRequest('POST /awards');
    await createCarrotAward(carerApp, child);

    await carerApp.memberships.leaveChild(child.id);

    expect(server.database.awards).toHaveLength(1);
    expect(carerApp.getState().children).toEqual([]);
});
