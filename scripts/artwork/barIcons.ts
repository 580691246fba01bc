import {readFile} from 'node:fs/promises';

import type {OutputFile} from './files';
import {rasterizeSvg} from './svg';

export const BAR_ICON_DIRECTORY = 'assets/icons';

const POINT_SIZE = 24;
const SCALES = [1, 2, 3];
const ICON_NAMES = ['award', 'chef-hat', 'ellipsis', 'house', 'settings', 'share', 'user-plus'];

async function renderBarIcon(iconName: string, scale: number): Promise<OutputFile> {
    const svg = await readFile(require.resolve(`lucide-static/icons/${iconName}.svg`), 'utf8');
    const suffix = scale === 1 ? '' : `@${scale}x`;
    const image = rasterizeSvg(svg, POINT_SIZE * scale);
    return {filePath: `${BAR_ICON_DIRECTORY}/${iconName}${suffix}.png`, content: await image.png().toBuffer()};
}

/** Renders black template images, which the native top bar and tab bar tint. */
export function renderBarIcons(): Promise<OutputFile[]> {
    return Promise.all(ICON_NAMES.flatMap(iconName => SCALES.map(scale => renderBarIcon(iconName, scale))));
}
