import {buildDiaryCsv, buildDiaryFilename} from '../../entities/diary/csv';
import type {Child} from '../../entities/types';
import {useToastedAction} from '../../hooks/useAction';
import {useRouter, useServices} from '../../hooks/useApp';
import {useToday} from '../../hooks/useNow';
import {selectAuthorName, selectHistory} from '../../services/store/selectors';

/** Returns a function that hands the child's diary to the share sheet. */
export function useDiaryExport(child: Child): () => Promise<void> {
    const {device, store} = useServices();
    const router = useRouter();
    const runWithToast = useToastedAction();
    const today = useToday();

    async function exportDiary() {
        const state = store.getState();
        const {awards, isLoaded} = selectHistory(state, child.id);
        if (!isLoaded || awards.length === 0) {
            router.setToast({message: "There's nothing to export yet"});
            return;
        }
        await device.shareSheet.shareFile({
            filename: buildDiaryFilename(child.name, today),
            mimeType: 'text/csv',
            content: buildDiaryCsv(awards, state.catalog, award => selectAuthorName(state, award)),
        });
    }

    return () => runWithToast(exportDiary);
}
