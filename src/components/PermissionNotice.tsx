import {useServices} from '../hooks/useApp';
import {Notice} from './Notice';

/** Explains a refused permission, and leads to the system settings, where alone it can be changed. */
export function PermissionNotice({message}: {message: string}) {
    const {systemSettings} = useServices().device;
    return <Notice message={message} action={{label: 'Settings', onPress: () => systemSettings.openAppSettings()}} />;
}
