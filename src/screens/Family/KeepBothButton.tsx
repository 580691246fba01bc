import {TextButton} from '../../components/TextButton';
import {countCodePoints, MAX_TEXT_LENGTHS} from '../../entities/text';
import {useToastedAction} from '../../hooks/useAction';
import {useAppState, useServices} from '../../hooks/useApp';
import type {FailedOperation} from '../../services/store/appState';
import {selectAward} from '../../services/store/selectors';

/** Settles a note conflict by joining the two notes. Drawn only when both exist and fit in one. */
export function KeepBothButton({operation: {id, childId, awardId, note, error}}: {operation: FailedOperation}) {
    const {awards} = useServices();
    const runWithToast = useToastedAction();
    const award = useAppState(state => selectAward(state, childId, awardId));
    const theirNote = error.details.currentNote;
    const joinedNote = `${theirNote}\n${note}`;
    if (!award || !theirNote || !note || countCodePoints(joinedNote) > MAX_TEXT_LENGTHS.note) {
        return null;
    }

    const joinNotes = async () => {
        await awards.editAward({...award, note: theirNote}, {note: joinedNote});
        await awards.resolveNoteConflict(id, 'theirs');
    };

    return <TextButton label="Keep both" onPress={() => runWithToast(joinNotes)} />;
}
