import {radius, sizes} from '../styles/tokens';
import type {IconComponent} from './IconComponent';
import {RaisedSurface, type SurfaceVariant} from './RaisedSurface';
import type {PressHandler} from './Touchable';

interface Props {
    label: string;
    icon: IconComponent;
    onPress: PressHandler;
    variant?: SurfaceVariant;
    size?: number;
    isDisabled?: boolean;
}

export function IconButton({icon: Icon, variant = 'secondary', size = sizes.touchTarget, ...surfaceProps}: Props) {
    return (
        <RaisedSurface
            variant={variant}
            cornerRadius={radius.compactControl}
            faceStyle={{width: size, height: size - sizes.buttonEdge}}
            {...surfaceProps}>
            {color => <Icon size={sizes.icon} color={color} strokeWidth={2.5} />}
        </RaisedSurface>
    );
}
