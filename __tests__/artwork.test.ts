import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {artwork, grayArtwork} from '../src/generated/artwork';

const CATALOG_DIRECTORY = path.join(__dirname, '../server/nibblecrate/catalog/data');
const PICTURE_DIRECTORY = path.join(__dirname, '../assets/badges');

function readCatalogField(fileName: string, fieldName: string): string[] {
    const records = JSON.parse(readFileSync(path.join(CATALOG_DIRECTORY, fileName), 'utf8'));
    return records.map((record: Record<string, string>) => record[fieldName]);
}

function listCategories() {
    return readdirSync(path.join(CATALOG_DIRECTORY, 'foods')).map(fileName => path.basename(fileName, '.json'));
}

function listBadgeImageNames() {
    return [
        ...listCategories().flatMap(category => readCatalogField(`foods/${category}.json`, 'id')),
        ...readCatalogField('habits.json', 'id'),
        ...readCatalogField('limited.json', 'id'),
        ...readCatalogField('quests.json', 'id').map(questId => `quest-${questId}`),
    ];
}

function hashPicture(fileName: string) {
    return createHash('sha256')
        .update(readFileSync(path.join(PICTURE_DIRECTORY, fileName)))
        .digest('hex');
}

describe.each([
    {variant: 'color', pictures: artwork, fileSuffix: '.webp'},
    {variant: 'gray', pictures: grayArtwork, fileSuffix: '-gray.webp'},
])('$variant artwork', ({pictures, fileSuffix}) => {
    test('has a picture for every catalog badge', () => {
        const imageNames = listBadgeImageNames();

        const missingNames = imageNames.filter(imageName => !(imageName in pictures));

        expect(missingNames).toEqual([]);
    });

    test('gives no two catalog badges the same picture', () => {
        const imageNames = listBadgeImageNames();
        const hashes = imageNames.map(imageName => hashPicture(imageName + fileSuffix));

        const duplicateNames = hashes.flatMap((hash, index) => (hashes.indexOf(hash) < index ? imageNames[index] : []));

        expect(duplicateNames).toEqual([]);
    });

    test('has a fallback picture for a custom food of every category', () => {
        const imageNames = listCategories().map(category => `category-${category}`);

        const missingNames = imageNames.filter(imageName => !(imageName in pictures));

        expect(missingNames).toEqual([]);
    });
});

test('has a picture for every recipe', () => {
    const imageNames = readCatalogField('recipes.json', 'imageName');

    const missingNames = imageNames.filter(imageName => !(imageName in artwork));

    expect(missingNames).toEqual([]);
});

test('keeps file names distinct as Android resource names, which drop hyphens', () => {
    const resourceNames = readdirSync(PICTURE_DIRECTORY).map(fileName => fileName.replaceAll('-', ''));

    const duplicateNames = resourceNames.filter((name, index) => resourceNames.indexOf(name) < index);

    expect(duplicateNames).toEqual([]);
});
