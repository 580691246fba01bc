import type {Sharp} from 'sharp';

import {type OutputFile, readProjectFile} from './files';
import {buildSvg, encodeDataUrl, rasterizeSvg} from './svg';

const IOS_ICON_DIRECTORY = 'ios/Nibblecrate/Images.xcassets/AppIcon.appiconset';
const IOS_LAUNCH_DIRECTORY = 'ios/Nibblecrate/Images.xcassets/LaunchCrate.imageset';
const IOS_ICON_SIZE = 1024;
const IOS_SCALES = [1, 2, 3];
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_POINT_WIDTH = 160;

const BACKGROUND_GRADIENT = `
    <radialGradient id="background" cy=".4" r=".75">
        <stop stop-color="#8A68F5"/><stop offset=".65" stop-color="#5B3FD1"/><stop offset="1" stop-color="#4A30B5"/>
    </radialGradient>`;

interface IconLayout {
    /** The mascot's height, in percent of the icon's size. */
    mascotSize: number;
    /** In percent of the icon's size. The icon has no background when this is omitted. */
    backgroundRadius?: number;
}

async function loadMascotSvg(): Promise<string> {
    const bodyUrl = encodeDataUrl(await readProjectFile('assets/svg/crate-body.svg'));
    const lidUrl = encodeDataUrl(await readProjectFile('assets/svg/crate-lid.svg'));
    const body = `<image href="${bodyUrl}" y="86" width="240" height="170"/>`;
    const lid = `<image href="${lidUrl}" width="240" height="100"/>`;
    return buildSvg(240, 256, body + lid);
}

function buildIconSvg(mascotSvg: string, {mascotSize, backgroundRadius}: IconLayout): string {
    const margin = (100 - mascotSize) / 2;
    // The leaves carry little visual weight, so the mascot looks centered when it is slightly above the center.
    const top = margin - mascotSize * 0.05;
    const mascot = `<image href="${encodeDataUrl(mascotSvg)}" x="${margin}" y="${top}"
        width="${mascotSize}" height="${mascotSize}"/>`;
    if (backgroundRadius === undefined) {
        return buildSvg(100, 100, mascot);
    }
    const background = `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#background)"/>`;
    return buildSvg(100, 100, BACKGROUND_GRADIENT + background + mascot);
}

async function encodePngFile(filePath: string, image: Sharp): Promise<OutputFile> {
    return {filePath, content: await image.png({compressionLevel: 9, adaptiveFiltering: true}).toBuffer()};
}

function buildContentsFile(directory: string, images: Record<string, string>[]): OutputFile {
    const contents = {images, info: {author: 'xcode', version: 1}};
    return {filePath: `${directory}/Contents.json`, content: `${JSON.stringify(contents, null, 2)}\n`};
}

async function renderIosIcon(mascotSvg: string): Promise<OutputFile[]> {
    const filename = 'AppIcon.png';
    const size = `${IOS_ICON_SIZE}x${IOS_ICON_SIZE}`;
    const svg = buildIconSvg(mascotSvg, {mascotSize: 76, backgroundRadius: 0});
    return [
        // The App Store rejects an icon that has an alpha channel.
        await encodePngFile(`${IOS_ICON_DIRECTORY}/${filename}`, rasterizeSvg(svg, IOS_ICON_SIZE).removeAlpha()),
        buildContentsFile(IOS_ICON_DIRECTORY, [{filename, idiom: 'universal', platform: 'ios', size}]),
    ];
}

async function renderIosLaunchImage(mascotSvg: string): Promise<OutputFile[]> {
    const variants = IOS_SCALES.map(scale => ({scale, filename: `LaunchCrate@${scale}x.png`}));
    const imageFiles = await Promise.all(
        variants.map(({scale, filename}) =>
            encodePngFile(`${IOS_LAUNCH_DIRECTORY}/${filename}`, rasterizeSvg(mascotSvg, LAUNCH_POINT_WIDTH * scale)),
        ),
    );
    const images = variants.map(({scale, filename}) => ({filename, idiom: 'universal', scale: `${scale}x`}));
    return [...imageFiles, buildContentsFile(IOS_LAUNCH_DIRECTORY, images)];
}

function renderAndroidResource(resourceName: string, dpWidth: number, svg: string): Promise<OutputFile[]> {
    const [type, name] = resourceName.split('/');
    return Promise.all(
        Object.entries(ANDROID_DENSITY_SCALES).map(([density, scale]) => {
            const filePath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
            return encodePngFile(filePath, rasterizeSvg(svg, dpWidth * scale));
        }),
    );
}

export async function renderAppIcons(): Promise<OutputFile[]> {
    const mascot = await loadMascotSvg();
    const silhouette = await readProjectFile('assets/svg/crate-silhouette.svg');
    const squareLayout = {mascotSize: 76, backgroundRadius: 20};
    const roundLayout = {mascotSize: 68, backgroundRadius: 50};
    // Launchers may mask everything outside the central 66 dp circle of a 108 dp adaptive layer.
    const adaptiveLayout = {mascotSize: 50};

    const fileGroups = await Promise.all([
        renderIosIcon(mascot),
        renderIosLaunchImage(mascot),
        renderAndroidResource('mipmap/ic_launcher', 48, buildIconSvg(mascot, squareLayout)),
        renderAndroidResource('mipmap/ic_launcher_round', 48, buildIconSvg(mascot, roundLayout)),
        renderAndroidResource('mipmap/ic_launcher_foreground', 108, buildIconSvg(mascot, adaptiveLayout)),
        renderAndroidResource('mipmap/ic_launcher_monochrome', 108, buildIconSvg(silhouette, adaptiveLayout)),
        renderAndroidResource('drawable/ic_notification', 24, buildIconSvg(silhouette, {mascotSize: 86})),
        renderAndroidResource('drawable/launch_crate', LAUNCH_POINT_WIDTH, mascot),
    ]);
    return fileGroups.flat();
}
