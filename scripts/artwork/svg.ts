import sharp, {type Sharp} from 'sharp';

export function buildSvg(width: number, height: number, body: string): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** Embedding `svg` as a data URL keeps its gradient and filter ids apart from those of the host document. */
export function encodeDataUrl(svg: string): string {
    return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export function rasterizeSvg(svg: string, pixelWidth: number): Sharp {
    return sharp(Buffer.from(svg)).resize({width: pixelWidth});
}
