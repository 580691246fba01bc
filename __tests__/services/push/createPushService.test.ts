import {createApp, createCarrotAward, restartApp, setUpFamily, setUpSharedChild, waitUntilIdle} from '../harness';

const listAlertTitles = app => app.device.localNotifications.displayedNotifications.map(({title}) => title);

async function setUpPermittedAlerts() {
    const family = await setUpSharedChild();
    await Promise.all([family.app.push.register(), family.carerApp.push.register()]);
    return family;
}

async function sendAward(app, child) {
    await createCarrotAward(app, child);
    await waitUntilIdle();
}

/** Gran's phone is in child mode for Ava, of another family, when Mia receives an award. */
async function setUpAlertDuringChildMode() {
    const family = await setUpPermittedAlerts();
    const {server, app, carerApp, carer, child} = family;
    await carerApp.pin.createPin('2468');
    await carerApp.childMode.startChildMode(server.addChild(carer, {name: 'Ava'}).id);
    await sendAward(app, child);
    return family;
}

test('an award alerts the other members and not its author', async () => {
    const {app, carerApp, child} = await setUpPermittedAlerts();

    await sendAward(app, child);

    expect(listAlertTitles(carerApp)).toEqual(['A new crate for Mia']);
    expect(listAlertTitles(app)).toEqual([]);
});

test('an award for a child that is not shared posts no alert', async () => {
    const {server, app, child} = await setUpFamily();

    await sendAward(app, child);

    expect(server.network.requests).not.toContain('POST /notifications');
});

test('permission is not requested before a child is shared', async () => {
    const {app} = await setUpFamily();

    expect(app.device.localNotifications.permission).toBe('undetermined');
});

test('permission is requested when a child is first shared', async () => {
    const {app, child} = await setUpFamily();

    await app.memberships.inviteMember({childId: child.id, email: 'gran@example.com', role: 'carer'});

    expect(app.device.localNotifications.permission).toBe('granted');
});

test.each([
    ['permission is denied', app => Object.assign(app.device.localNotifications, {permission: 'denied'})],
    ['alerts are switched off', app => app.preferences.setPreference('areAlertsEnabled', false)],
])('the award arrives without an alert when %s', async (_name, disableAlerts) => {
    const {app, carerApp, child} = await setUpPermittedAlerts();
    await disableAlerts(carerApp);

    await sendAward(app, child);

    expect(listAlertTitles(carerApp)).toEqual([]);
    expect(carerApp.getAwards(child)).toHaveLength(1);
});

test.each([403, 500])('an alert that fails with %i does not affect its award', async status => {
    const {server, app, child} = await setUpPermittedAlerts();
    server.areLiveUpdatesEnabled = false;
    server.network.failNextRequest('POST /notifications', status);

    await sendAward(app, child);

    expect(app.getState()).toMatchObject({pendingAwardIds: new Set(), failedOperations: [], sync: {error: null}});
});

test('an alert that a restart interrupts is sent afterwards', async () => {
    const {server, app, carerApp, child} = await setUpPermittedAlerts();
    server.network.holdNextRequest('POST /notifications');
    await sendAward(app, child);

    await restartApp(server, app);

    expect(listAlertTitles(carerApp)).toEqual(['A new crate for Mia']);
});

test('the background fetch delivers an alert to a closed app', async () => {
    const {server, app, carerApp, child} = await setUpPermittedAlerts();
    carerApp.device.appLifecycle.setValue(false);
    await carerApp.stop();
    await sendAward(app, child);
    const registerSpy = jest.spyOn(carerApp.device.backgroundFetch, 'registerTask');
    createApp(server, carerApp.device);
    const [runBackgroundTask] = registerSpy.mock.lastCall;

    await runBackgroundTask();

    expect(listAlertTitles(carerApp)).toEqual(['A new crate for Mia']);
});

test.each([
    ['revocation', ({server, membership}) => server.revokeMembership(membership)],
    ['sign-out', ({carerApp}) => carerApp.session.signOut()],
])('%s removes the displayed alerts', async (_name, endAccess) => {
    const family = await setUpPermittedAlerts();
    await sendAward(family.app, family.child);

    await endAccess(family);
    await waitUntilIdle();

    expect(listAlertTitles(family.carerApp)).toEqual([]);
});

test('child mode shows no alert about another child', async () => {
    const {carerApp} = await setUpAlertDuringChildMode();

    expect(listAlertTitles(carerApp)).toEqual([]);
});

test('leaving child mode delivers the alerts about other children', async () => {
    const {server, carerApp} = await setUpAlertDuringChildMode();
    server.areLiveUpdatesEnabled = false;

    await carerApp.childMode.leaveChildMode('2468');
    await waitUntilIdle();

    expect(listAlertTitles(carerApp)).toEqual(['A new crate for Mia']);
});

test('child mode shows an alert about the child who holds the phone', async () => {
    const {app, carerApp, child} = await setUpPermittedAlerts();
    await carerApp.pin.createPin('2468');
    await carerApp.childMode.startChildMode(child.id);

    await sendAward(app, child);

    expect(listAlertTitles(carerApp)).toEqual(['A new crate for Mia']);
});
