import {createSampleCatalog} from '../../dev/fakes/server/sampleCatalog';
import {buildCatalogIndex, type CatalogIndex} from '../../src/entities/catalog';
import type {CustomBadge} from '../../src/entities/types';

export * from '../../dev/fakes/server/builders';

/** Indexes the in-memory server's catalogue. */
export function buildCatalog(customBadges: CustomBadge[] = []): CatalogIndex {
    return buildCatalogIndex(createSampleCatalog(), customBadges, []);
}
