import Config from 'react-native-config';

import {requireSetting} from '../../src/native/config';

jest.mock('react-native-config', () => ({}));

test('removes the spaces around a setting', () => {
    Config.API_URL = ' https://api.example.com ';

    expect(requireSetting('API_URL')).toBe('https://api.example.com');
});

test.each([undefined, '', '  '])('names the setting when API_URL is %p', value => {
    Config.API_URL = value;

    expect(() => requireSetting('API_URL')).toThrow(
        'API_URL is not set: add it to .env (see .env.dist) and rebuild the app',
    );
});
