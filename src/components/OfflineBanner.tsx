import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useAppState} from '../hooks/useApp';
import {Banner} from './Banner';

export function OfflineBanner() {
    const isOnline = useAppState(state => state.isOnline);
    return isOnline ? null : <Banner icon={CloudOff} message="You're offline" />;
}
