import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export interface OutputFile {
    /** Relative to the project root. */
    filePath: string;
    content: Buffer | string;
}

export function resolveProjectPath(relativePath: string): string {
    return path.join(PROJECT_ROOT, relativePath);
}

export function readProjectFile(filePath: string): Promise<string> {
    return readFile(resolveProjectPath(filePath), 'utf8');
}

export function removeDirectory(directory: string): Promise<void> {
    return rm(resolveProjectPath(directory), {recursive: true, force: true});
}

export async function writeOutputFile({filePath, content}: OutputFile): Promise<void> {
    const absolutePath = resolveProjectPath(filePath);
    await mkdir(path.dirname(absolutePath), {recursive: true});
    await writeFile(absolutePath, content);
}
