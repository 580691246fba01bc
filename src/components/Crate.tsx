import {View} from 'react-native';
import CrateBody from '../../assets/svg/crate-body.svg';
import CrateLid from '../../assets/svg/crate-lid.svg';

/** The sizes of the crate's parts at `width`, from the view boxes of the two drawings. */
export function measureCrate(width: number) {
    const scale = width / 240;
    return {
        container: {width, height: 256 * scale},
        lid: {position: 'absolute', top: 0, width, height: 100 * scale},
        body: {position: 'absolute', bottom: 0, width, height: 170 * scale},
    } as const;
}

/** The mascot, closed. */
export function Crate({width}: {width: number}) {
    const {container, lid, body} = measureCrate(width);

    return (
        <View aria-hidden style={container}>
            <CrateBody style={body} />
            <CrateLid style={lid} />
        </View>
    );
}
