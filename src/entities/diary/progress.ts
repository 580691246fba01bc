import type {CatalogIndex} from '../catalog';
import {addDays, countDaysBetween, getWeekStart} from '../dates';
import {FOOD_CATEGORIES} from '../foodCategories';
import type {Award, Child, FoodCategory} from '../types';
import {isFoodExcluded} from '../visibility';
import {buildFoodRecord, type FoodRecord, isTaste} from './exposures';

export type Period = 'fourWeeks' | 'threeMonths' | 'allTime';

export interface Week {
    /** A Monday. */
    startDate: string;
    tasteCount: number;
    /** Exposures by looking, smelling or touching. */
    explorationCount: number;
}

export interface Progress {
    exposureCount: number;
    /** Foods whose first exposure ever is in the period. */
    newFoodCount: number;
    /** Foods whose latest rating is "liked" and was given in the period. */
    likedFoodCount: number;
    /** Newest first. */
    weeks: Week[];
    variety: {category: FoodCategory; foodCount: number}[];
}

const DAYS_PER_WEEK = 7;

/** A period is made of whole weeks, so that the chart adds up to the figures. */
function getPeriodStart(period: Period, exposures: Award[], today: string): string {
    const weekCount = period === 'threeMonths' ? 13 : 4;
    const startDate = addDays(getWeekStart(today), (1 - weekCount) * DAYS_PER_WEEK);
    const oldestDate = exposures[exposures.length - 1]?.tastingDate ?? today;
    return period === 'allTime' && oldestDate < startDate ? getWeekStart(oldestDate) : startDate;
}

function countByWeek(exposures: Award[], periodStart: string, today: string): Week[] {
    // A member in another time zone can already be on the next day. Later dates, from a wrong clock, join the newest week.
    const newestDate = exposures[0] && exposures[0].tastingDate > today ? addDays(today, 1) : today;
    const weekCount = Math.floor(countDaysBetween(periodStart, newestDate) / DAYS_PER_WEEK) + 1;
    const weeks: Week[] = [];
    let startIndex = 0;
    for (let weekIndex = weekCount - 1; weekIndex >= 0; weekIndex -= 1) {
        const startDate = addDays(periodStart, weekIndex * DAYS_PER_WEEK);
        let endIndex = startIndex;
        while ((exposures[endIndex]?.tastingDate ?? '') >= startDate) {
            endIndex += 1;
        }
        const tasteCount = exposures.slice(startIndex, endIndex).filter(isTaste).length;
        weeks.push({startDate, tasteCount, explorationCount: endIndex - startIndex - tasteCount});
        startIndex = endIndex;
    }
    return weeks;
}

/** `exposures` come from `listExposures`, and `records` from `groupByFood`. */
export function summarizeProgress(exposures: Award[], records: FoodRecord[], period: Period, today: string): Progress {
    const periodStart = getPeriodStart(period, exposures, today);
    const isInPeriod = (exposure: Award | undefined) => exposure !== undefined && exposure.tastingDate >= periodStart;
    const periodExposures = exposures.filter(isInPeriod);
    const periodRecords = records.filter(record => isInPeriod(record.exposures[0]));
    return {
        exposureCount: periodExposures.length,
        newFoodCount: records.filter(record => record.exposures.every(isInPeriod)).length,
        likedFoodCount: records.filter(
            ({latestRatedExposure}) => latestRatedExposure?.rating === 'liked' && isInPeriod(latestRatedExposure),
        ).length,
        weeks: countByWeek(periodExposures, periodStart, today),
        variety: FOOD_CATEGORIES.map(category => ({
            category,
            foodCount: periodRecords.filter(record => record.food.category === category).length,
        })),
    };
}

/** The pinned foods, then the foods tried but not yet liked, rated ones first. Never an excluded food. */
export function listFoodsToOffer(records: FoodRecord[], child: Child, catalog: CatalogIndex): FoodRecord[] {
    const pinnedRecords = child.pinnedFoodIds
        .flatMap(foodId => catalog.foodsById.get(foodId) ?? [])
        .map(food => records.find(record => record.food.id === food.id) ?? buildFoodRecord(food, []));
    const unlikedRecords = records.filter(record => record.latestRatedExposure?.rating !== 'liked');
    const ratedRecords = unlikedRecords.filter(record => record.latestRatedExposure);
    return [...new Set([...pinnedRecords, ...ratedRecords, ...unlikedRecords])].filter(
        record => !isFoodExcluded(record.food.id, child, catalog),
    );
}
