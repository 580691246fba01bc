import {icons as fluentEmojiSet} from '@iconify-json/fluent-emoji';
import {readdir} from 'node:fs/promises';
import path from 'node:path';

import {readProjectFile, resolveProjectPath} from './files';
import fluentMapping from './fluent-emoji.json';
import {buildSvg, encodeDataUrl} from './svg';

const DRAWING_DIRECTORY = 'assets/svg/artwork';
const VIEW_BOX_SIZE = 32;
const INTERFACE_DRAWING_PATTERN = /^(allergen|category|reward)-/;
const FLUENT_REFERENCE_PATTERN = /fluent-emoji:([a-z0-9-]+)/g;

export interface ArtworkSource {
    name: string;
    svg: string;
    isBadge: boolean;
}

function getFluentSvg(emojiName: string): string {
    const emoji = fluentEmojiSet.icons[emojiName];
    if (!emoji) {
        throw new Error(`emojiName "${emojiName}" is not in @iconify-json/fluent-emoji`);
    }
    return buildSvg(emoji.width ?? VIEW_BOX_SIZE, emoji.height ?? VIEW_BOX_SIZE, emoji.body);
}

function loadFluentSources(group: keyof typeof fluentMapping): ArtworkSource[] {
    return Object.entries(fluentMapping[group]).map(([name, emojiName]) => ({
        name,
        svg: getFluentSvg(emojiName),
        isBadge: group === 'badges',
    }));
}

async function loadDrawing(fileName: string): Promise<ArtworkSource> {
    const name = path.basename(fileName, '.svg');
    const drawing = await readProjectFile(`${DRAWING_DIRECTORY}/${fileName}`);
    const svg = drawing.replace(FLUENT_REFERENCE_PATTERN, (_, emojiName: string) =>
        encodeDataUrl(getFluentSvg(emojiName)),
    );
    return {name, svg, isBadge: !INTERFACE_DRAWING_PATTERN.test(name)};
}

/** Returns every drawing and mapped Fluent Emoji, sorted by name. */
export async function loadSources(): Promise<ArtworkSource[]> {
    const fileNames = await readdir(resolveProjectPath(DRAWING_DIRECTORY));
    const drawings = await Promise.all(fileNames.filter(fileName => fileName.endsWith('.svg')).map(loadDrawing));
    const sources = [...drawings, ...loadFluentSources('badges'), ...loadFluentSources('interface')];
    sources.sort((first, second) => (first.name < second.name ? -1 : 1));

    const duplicate = sources.find((source, index) => source.name === sources[index + 1]?.name);
    if (duplicate) {
        throw new Error(`artwork name "${duplicate.name}" has more than one source`);
    }
    return sources;
}
