/** Writes server/openapi.json and the app's API types. With --check, fails when either is stale and writes nothing. */
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';

const OPENAPI_PATH = 'server/openapi.json';
const isCheck = process.argv.includes('--check');

function generateFile(outputPath: string, command: string, commandArguments: string[]): void {
    const content = execFileSync(command, commandArguments, {encoding: 'utf8'});
    if (!isCheck) {
        fs.writeFileSync(outputPath, content);
    } else if (fs.readFileSync(outputPath, 'utf8') !== content) {
        console.error(`${outputPath} is stale. Run: npm run generate`);
        process.exit(1);
    }
}

generateFile(OPENAPI_PATH, 'node', ['scripts/python.js', 'nibblecrate.cli', 'print-openapi']);
generateFile('src/generated/api.ts', 'npx', ['openapi-typescript', OPENAPI_PATH, '--default-non-nullable=false']);
