import {parseLink} from '../../src/entities/links';

test.each([
    [
        'https://nibblecrate.test/links/sign-in?email=gran%2Bapp%40example.com&code=AB12CD34',
        {type: 'signIn', email: 'gran+app@example.com', code: 'AB12CD34'},
    ],
    ['nibblecrate://links/invitation?code=AB12CD34EF56', {type: 'invitation', code: 'AB12CD34EF56'}],
    [' http://localhost:8000/links/badge?source=qr&code=AB12CD34#top ', {type: 'badge', code: 'AB12CD34'}],
])('parses %s', (url, expectedLink) => {
    expect(parseLink(url)).toEqual(expectedLink);
});

test.each([
    'https://example.com/menu?code=AB12CD34',
    'https://example.com/?next=/links/badge?code=AB12CD34',
    'https://nibblecrate.test/links/badge?code=',
    'https://nibblecrate.test/links/badge?code=%E0%A4%A',
    'https://nibblecrate.test/links/sign-in?code=AB12CD34',
    'WIFI:S:Home;;',
])('returns null for %s', url => {
    expect(parseLink(url)).toBeNull();
});
