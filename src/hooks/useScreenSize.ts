import {useWindowDimensions} from 'react-native';

/** Whether illustrations have to shrink to leave room for the controls. */
export function useIsShortScreen(): boolean {
    const {height, fontScale} = useWindowDimensions();
    return height / fontScale < 700;
}

/** Whether a row has to give up a column, on a small phone or with large text. */
export function useIsNarrowScreen(): boolean {
    const {width, fontScale} = useWindowDimensions();
    return width / fontScale < 350;
}
