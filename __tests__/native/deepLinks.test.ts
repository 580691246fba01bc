import {Linking, Platform} from 'react-native';

import {deepLinks} from '../../src/native/deepLinks';

const BADGE_URL = 'nibblecrate://links/badge?code=ABCD1234';

async function recordUrls({platform, initialUrl, eventUrls}) {
    const urls = [];
    jest.replaceProperty(Platform, 'OS', platform);
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    deepLinks.subscribe(url => urls.push(url));
    for (const url of eventUrls) {
        await Linking.addEventListener.mock.lastCall[1]({url});
    }
    return urls;
}

test('ignores the replay of the launch URL on iOS', async () => {
    expect(await recordUrls({platform: 'ios', initialUrl: BADGE_URL, eventUrls: [BADGE_URL]})).toEqual([]);
});

test('reports the launch URL when the user opens it again on iOS', async () => {
    const urls = await recordUrls({platform: 'ios', initialUrl: BADGE_URL, eventUrls: [BADGE_URL, BADGE_URL]});

    expect(urls).toEqual([BADGE_URL]);
});

test('reports the first link after a launch without one', async () => {
    expect(await recordUrls({platform: 'ios', initialUrl: null, eventUrls: [BADGE_URL]})).toEqual([BADGE_URL]);
});

test('reports every link on Android', async () => {
    expect(await recordUrls({platform: 'android', initialUrl: BADGE_URL, eventUrls: [BADGE_URL]})).toEqual([BADGE_URL]);
});
