import {useEffect, useState} from 'react';
import {Intro} from '../../components/Intro';
import {ListGroup} from '../../components/ListGroup';
import {PermissionNotice} from '../../components/PermissionNotice';
import {ScrollScreen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useToastedAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useApp';
import {useIsForeground} from '../../hooks/useIsForeground';
import type {PermissionStatus} from '../../services/device';
import {usePreference} from './usePreference';

export function NotificationSettings() {
    const {device, push} = useServices();
    const runWithToast = useToastedAction();
    const isForeground = useIsForeground();
    const [areAlertsEnabled, setAreAlertsEnabled] = usePreference('areAlertsEnabled');
    const [permission, setPermission] = useState<PermissionStatus>('undetermined');

    // The user can change the permission in the system settings and come back.
    useEffect(() => {
        device.localNotifications.getPermission().then(setPermission, device.crashReporter.reportError);
    }, [device, isForeground]);

    async function switchAlerts(isEnabled: boolean) {
        await setAreAlertsEnabled(isEnabled);
        if (isEnabled) {
            setPermission((await push.register()) ? 'granted' : 'denied');
        }
    }

    return (
        <ScrollScreen>
            <Intro
                picture="bell"
                title="Never miss a crate"
                message="Hear when someone else packs a crate for a child you share."
            />
            <ListGroup>
                <SwitchRow
                    title="Crate alerts"
                    value={areAlertsEnabled && permission === 'granted'}
                    onChange={isEnabled => runWithToast(() => switchAlerts(isEnabled))}
                />
            </ListGroup>
            {permission === 'denied' && (
                <PermissionNotice message="Your phone isn't allowing notifications. Everything else still works." />
            )}
            <Text variant="caption" tone="secondary" isCentered>
                While Nibblecrate is closed, your phone decides when it may check for news, so alerts can arrive late.
                They never say what's in the crate.
            </Text>
        </ScrollScreen>
    );
}
