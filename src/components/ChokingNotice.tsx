import type {Food} from '../entities/types';
import {Notice} from './Notice';

/** Draws nothing unless young children choke on `food`. */
export function ChokingNotice({food}: {food: Food | undefined}) {
    return food?.chokingNote ? (
        <Notice tone="warning" message={`Choking risk for under-fives. ${food.chokingNote}`} />
    ) : null;
}
