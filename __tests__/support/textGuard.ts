/** Fails a test that ends with a string outside a Text component, which the test renderer accepts and a phone does not. */
function listStringsOutsideText(node) {
    if (typeof node === 'string') {
        return [node];
    }
    return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(listStringsOutsideText);
}

afterEach(() => {
    // An import would register Testing Library's cleanup ahead of this hook.
    const {screen} = require('@testing-library/react-native');
    const strings = listStringsOutsideText(screen.toJSON());
    if (strings.length > 0) {
        throw new Error(`strings ${JSON.stringify(strings)} are rendered outside a Text component`);
    }
});
