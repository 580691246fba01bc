import Config from 'react-native-config';

import {getApiUrl} from '../../src/native/config';

jest.mock('react-native-config', () => ({}));

test('removes spaces and the trailing slash from API_URL', () => {
    Config.API_URL = ' https://api.example.com/ ';

    expect(getApiUrl()).toBe('https://api.example.com');
});

test.each([undefined, '', '  '])('names the setting when API_URL is %p', value => {
    Config.API_URL = value;

    expect(getApiUrl).toThrow('API_URL is not set: add it to .env (see .env.dist) and rebuild the app');
});
