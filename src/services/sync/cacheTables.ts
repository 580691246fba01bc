/** The stored form of `ServerState`. A change here, or to a cached API type, needs a new cache version. */
import type {Tables} from '../storage/TableStorage';
import type {ServerState} from './serverState';

export function convertToTables({user, records, customBadges, customFoods, catalog}: ServerState): Tables {
    const tables = new Map<string, unknown[]>([
        ['user', [user]],
        ['catalog', [catalog]],
        ['customBadges', customBadges],
        ['customFoods', customFoods],
        ['childIds', records.map(({child}) => child.id)],
        ['loadedChildIds', records.filter(({history}) => history.isLoaded).map(({child}) => child.id)],
    ]);
    for (const {child, history, rewards, memberships, questCompletions} of records) {
        tables.set(`${child.id}/child`, [child]);
        tables.set(`${child.id}/awards`, history.awards);
        tables.set(`${child.id}/redemptions`, history.redemptions);
        tables.set(`${child.id}/rewards`, rewards);
        tables.set(`${child.id}/memberships`, memberships);
        tables.set(`${child.id}/questCompletions`, questCompletions);
    }
    return tables;
}

/** Throws when a table is missing. */
export function convertFromTables(tables: Tables): ServerState {
    // `TableStorage` has checked each chunk against the manifest. A schema check of every row would slow the start.
    function getRows<T>(name: string): T[] {
        const rows = tables.get(name);
        if (!rows) {
            throw new Error(`cache table ${name} is missing`);
        }
        return rows as T[];
    }

    function getOnlyRow<T>(name: string): T {
        const [row] = getRows<T>(name);
        if (row === undefined) {
            throw new Error(`cache table ${name} is empty`);
        }
        return row;
    }

    return {
        user: getOnlyRow('user'),
        catalog: getOnlyRow('catalog'),
        customBadges: getRows('customBadges'),
        customFoods: getRows('customFoods'),
        records: getRows<string>('childIds').map(childId => ({
            child: getOnlyRow(`${childId}/child`),
            history: {
                awards: getRows(`${childId}/awards`),
                redemptions: getRows(`${childId}/redemptions`),
                isLoaded: getRows('loadedChildIds').includes(childId),
            },
            rewards: getRows(`${childId}/rewards`),
            memberships: getRows(`${childId}/memberships`),
            questCompletions: getRows(`${childId}/questCompletions`),
        })),
    };
}
