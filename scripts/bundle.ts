/** Builds the release bundle of each phone platform into build/, and compiles it with Hermes. */
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

function assertNoDevSource(sourceMapPath: string): void {
    const {sources}: {sources: string[]} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
    const devSources = sources.filter(source => path.relative('.', source).startsWith(`dev${path.sep}`));
    if (devSources.length > 0) {
        throw new Error(`${sourceMapPath} lists sources from dev/: ${devSources.join(', ')}`);
    }
}

function buildBundle(platform: string): void {
    const outputDirectory = path.join('build', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = `${bundlePath}.hbc`;
    fs.mkdirSync(outputDirectory, {recursive: true});

    const bundleOptions = [
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        // Xcode and Gradle do not minify for Hermes either.
        '--minify=false',
        // Metro's cache key leaves out babel.config.js, so a cached build can have the wrong size.
        '--reset-cache',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
    ];
    execFileSync('npx', ['react-native', 'bundle', ...bundleOptions], {stdio: ['ignore', 'ignore', 'inherit']});
    assertNoDevSource(sourceMapPath);
    execFileSync(HERMES_PATH, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);

    const {size} = fs.statSync(bytecodePath);
    console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
    if (size >= MAX_BYTECODE_BYTES) {
        throw new Error(`bytecode size ${size} is not below the limit of ${MAX_BYTECODE_BYTES} bytes`);
    }
}

buildBundle('ios');
buildBundle('android');
