import {AVATARS, getAvatar, suggestAvatarColor} from '../../src/entities/avatars';

test('each color has its own animal', () => {
    expect(new Set(AVATARS.map(({imageName}) => imageName)).size).toBe(AVATARS.length);
});

test.each([
    ['#c2e5ff', 'Blue whale'],
    ['#123456', 'Orange fox'],
])('the color %s is drawn as the %s', (color, expectedLabel) => {
    expect(getAvatar(color).label).toBe(expectedLabel);
});

test('a new child gets the first unused color', () => {
    expect(suggestAvatarColor(['#FFD3A8', '#CDEFC0'])).toBe('#C2E5FF');
});
