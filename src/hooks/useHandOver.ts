import {AppContext, useRequiredContext} from '../navigation/contexts';
import {handToChild, showCrate} from '../navigation/handOver';
import {useToastedAction} from './useAction';

interface HandOver {
    handToChild(opensCrate: boolean): Promise<void>;
    showCrate(): Promise<void>;
}

export function useHandOver(childId: string): HandOver {
    const app = useRequiredContext(AppContext);
    const runWithToast = useToastedAction();

    return {
        handToChild: opensCrate => runWithToast(() => handToChild(app, childId, opensCrate)),
        showCrate: () => runWithToast(() => showCrate(app, childId)),
    };
}
