import {Artwork} from '../../components/Artwork';
import {MedalFrame} from '../../components/badges/MedalFrame';
import type {Food} from '../../entities/types';
import {tints} from '../../styles/tokens';

export function FoodMedal({food, size}: {food: Food; size: number}) {
    return (
        <MedalFrame frame="common" size={size} tint={tints[food.category]}>
            <Artwork name={food.imageName} size={size * 0.6} />
        </MedalFrame>
    );
}
