import AppleSvg from '../../../assets/svg/logo-apple.svg';
import FacebookSvg from '../../../assets/svg/logo-facebook.svg';
import GoogleSvg from '../../../assets/svg/logo-google.svg';

interface Props {
    size: number;
    color: string;
}

export function AppleLogo({size, color}: Props) {
    return <AppleSvg width={size} height={size} fill={color} />;
}

export function GoogleLogo({size}: Props) {
    return <GoogleSvg width={size} height={size} />;
}

export function FacebookLogo({size, color}: Props) {
    return <FacebookSvg width={size} height={size} fill={color} />;
}
