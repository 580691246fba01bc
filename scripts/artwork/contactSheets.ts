import sharp, {type OverlayOptions} from 'sharp';

import {chunkItems} from '../../src/entities/lists';
import {type OutputFile, resolveProjectPath} from './files';
import type {Picture} from './pictures';

export const CONTACT_SHEET_DIRECTORY = 'build/contact-sheets';

const COLUMN_COUNT = 9;
const ROW_COUNT = 7;
const CELL = {width: 168, height: 140, padding: 6};
const PREVIEW_SIZE = 108;
/** The smallest size at which the app shows a badge. */
const THUMBNAIL_SIZE = 44;
const LABEL_FONT = {font: 'Nunito Bold 13', fontfile: resolveProjectPath('assets/fonts/Nunito-Bold.ttf')};

function resizeImage(image: Buffer, size: number): Promise<Buffer> {
    return sharp(image).resize(size).png().toBuffer();
}

async function renderCell({name, colorImage, grayImage}: Picture, index: number): Promise<OverlayOptions[]> {
    const left = (index % COLUMN_COUNT) * CELL.width + CELL.padding;
    const top = Math.floor(index / COLUMN_COUNT) * CELL.height + CELL.padding;
    const overlays: OverlayOptions[] = [
        {input: await resizeImage(colorImage, PREVIEW_SIZE), left, top},
        {input: await resizeImage(colorImage, THUMBNAIL_SIZE), left: left + PREVIEW_SIZE, top},
        {input: {text: {text: name, rgba: true, ...LABEL_FONT}}, left, top: top + PREVIEW_SIZE + CELL.padding},
    ];
    if (grayImage) {
        const input = await resizeImage(grayImage, THUMBNAIL_SIZE);
        overlays.push({input, left: left + PREVIEW_SIZE, top: top + PREVIEW_SIZE - THUMBNAIL_SIZE});
    }
    return overlays;
}

async function renderContactSheet(pictures: Picture[], sheetIndex: number): Promise<OutputFile> {
    const cells = await Promise.all(pictures.map(renderCell));
    const size = {width: COLUMN_COUNT * CELL.width, height: ROW_COUNT * CELL.height};
    const sheet = sharp({create: {...size, channels: 3, background: '#FFF8EE'}}).composite(cells.flat());
    return {filePath: `${CONTACT_SHEET_DIRECTORY}/sheet-${sheetIndex + 1}.png`, content: await sheet.png().toBuffer()};
}

export function renderContactSheets(pictures: Picture[]): Promise<OutputFile[]> {
    return Promise.all(chunkItems(pictures, COLUMN_COUNT * ROW_COUNT).map(renderContactSheet));
}
