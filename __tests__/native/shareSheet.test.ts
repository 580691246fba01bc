import {Buffer} from 'node:buffer';
import Share from 'react-native-share';

import {shareSheet} from '../../src/native/shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('keeps a byte order mark, accents and emoji in a shared file', async () => {
    await shareSheet.shareFile({filename: 'diary.csv', mimeType: 'text/csv', content: '\uFEFFZoë,豆腐,🥕\r\n'});

    const base64Content = Share.open.mock.lastCall[0].urls[0].replace('data:text/csv;base64,', '');
    expect(Buffer.from(base64Content, 'base64').toString('utf8')).toBe('\uFEFFZoë,豆腐,🥕\r\n');
});

test('shares text without failing on a dismissal', async () => {
    await shareSheet.shareText('Code ABCD1234');

    expect(Share.open).toHaveBeenLastCalledWith({message: 'Code ABCD1234', failOnCancel: false});
});
