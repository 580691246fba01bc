import {getAvatar} from '../entities/avatars';
import {PictureSquare} from './PictureSquare';

interface Props {
    avatarColor: string;
    size: number;
    backgroundColor?: string;
}

export function ChildAvatar({avatarColor, size, backgroundColor}: Props) {
    const {imageName, color} = getAvatar(avatarColor);
    return <PictureSquare imageName={imageName} size={size} backgroundColor={backgroundColor ?? color} />;
}
