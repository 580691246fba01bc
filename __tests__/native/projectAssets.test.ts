import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const PROJECT_DIRECTORY = join(__dirname, '../..');

function listAssets(directory, extension) {
    return readdirSync(join(PROJECT_DIRECTORY, 'assets', directory)).filter(name => name.endsWith(extension));
}

function readIosFile(path) {
    return readFileSync(join(PROJECT_DIRECTORY, 'ios', path), 'utf8');
}

test('the Xcode project bundles every font and sound', () => {
    const project = readIosFile('Nibblecrate.xcodeproj/project.pbxproj');
    const filenames = [...listAssets('fonts', '.ttf'), ...listAssets('sounds', '.wav')];

    expect(filenames.filter(filename => !project.includes(`/* ${filename} in Resources */,`))).toEqual([]);
});

test('Info.plist registers exactly the fonts in assets/fonts', () => {
    const registeredFonts = readIosFile('Nibblecrate/Info.plist').match(/[\w-]+\.ttf/g);

    expect(registeredFonts.sort()).toEqual(listAssets('fonts', '.ttf').sort());
});
