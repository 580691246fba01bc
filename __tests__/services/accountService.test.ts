import {UnreachableError} from '../../src/services/errors';
import {setUpFamily, waitUntilIdle} from './harness';

test('a new display name is in the store when the call resolves', async () => {
    const {app} = await setUpFamily();

    await app.account.renameAccount('Alexa');

    expect(app.getState().user.displayName).toBe('Alexa');
});

test('deleting the account leaves nothing on the device', async () => {
    const {app} = await setUpFamily();

    await app.account.deleteAccount();

    expect([...app.device.storage.entries, ...app.device.secureStorage.entries]).toEqual([]);
});

test('a deletion succeeds when a pull receives its 401 before the response arrives', async () => {
    const {server, app} = await setUpFamily();
    const response = server.network.holdNextResponse('DELETE /account');
    const deletion = app.account.deleteAccount();
    await waitUntilIdle();

    response.release();
    await deletion;

    expect(app.getState()).toMatchObject({sessionStatus: 'signedOut', hasSessionExpired: false});
});

test('a failed deletion keeps the session', async () => {
    const {server, app} = await setUpFamily();
    server.network.dropNextRequest('DELETE /account');

    await expect(app.account.deleteAccount()).rejects.toBeInstanceOf(UnreachableError);

    expect(app.getState().sessionStatus).toBe('signedIn');
});
