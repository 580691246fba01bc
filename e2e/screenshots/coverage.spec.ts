import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {routes} from '../../src/navigation/routes';

test('every route is captured by a test in this directory', () => {
    const sources = readdirSync(__dirname).map(filename => readFileSync(path.join(__dirname, filename), 'utf8'));

    const missingRouteNames = Object.keys(routes).filter(name => !sources.some(source => source.includes(`'${name}'`)));

    expect(missingRouteNames).toEqual([]);
});
