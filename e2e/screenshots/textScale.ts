import type {Locator} from '@playwright/test';
import {maxFontScales} from '../../src/styles/tokens';

/**
 * Enlarges the text in `container` as a phone's text size setting does, which react-native-web has no notion of.
 * An animation overrides the styles without touching the attributes that React owns.
 */
export async function scaleText(container: Locator, fontScale: number): Promise<void> {
    const scales = Object.entries(maxFontScales).map(([font, maximum]) => [font, Math.min(fontScale, maximum)]);

    await container.locator('[dir]').evaluateAll((elements, scalesByFont: Record<string, number>) => {
        for (const element of elements.filter(candidate => candidate.getAnimations().length === 0)) {
            const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
            const scaleLength = (length: string) => `calc(${length} * ${scalesByFont[fontFamily] ?? 1})`;
            element.animate(
                {
                    fontSize: scaleLength(fontSize),
                    lineHeight: lineHeight === 'normal' ? 'normal' : scaleLength(lineHeight),
                },
                {fill: 'forwards'},
            );
        }
    }, Object.fromEntries(scales));
}

export async function resetTextScale(container: Locator): Promise<void> {
    await container
        .locator('[dir]')
        .evaluateAll(elements =>
            elements.flatMap(element => element.getAnimations()).forEach(animation => animation.cancel()),
        );
}
