import {restartApp, setUpFamily} from './harness';

test('a preference survives a sign-out and a restart', async () => {
    const {server, app} = await setUpFamily();
    await app.preferences.setPreference('isSoundEnabled', false);
    await app.session.signOut();

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getState().preferences).toEqual({
        isSoundEnabled: false,
        startsChildModeWithCrate: false,
        areAlertsEnabled: true,
    });
});
