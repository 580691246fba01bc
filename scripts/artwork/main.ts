import {renderAppIcons} from './appIcons';
import {BAR_ICON_DIRECTORY, renderBarIcons} from './barIcons';
import {CONTACT_SHEET_DIRECTORY, renderContactSheets} from './contactSheets';
import {removeDirectory, writeOutputFile} from './files';
import {buildArtworkModule, listPictureFiles, PICTURE_DIRECTORY, renderPicture} from './pictures';
import {renderSounds, SOUND_DIRECTORY} from './sounds';
import {loadSources} from './sources';

/** These directories hold only generated files, so removing them removes stale outputs. */
const OUTPUT_DIRECTORIES = [PICTURE_DIRECTORY, BAR_ICON_DIRECTORY, SOUND_DIRECTORY, CONTACT_SHEET_DIRECTORY];

async function generateArtwork(): Promise<void> {
    const sources = await loadSources();
    const pictures = await Promise.all(sources.map(renderPicture));
    const outputFiles = [
        ...pictures.flatMap(listPictureFiles),
        buildArtworkModule(pictures),
        ...(await renderBarIcons()),
        ...(await renderAppIcons()),
        ...renderSounds(),
        ...(await renderContactSheets(pictures)),
    ];

    // Everything is rendered first, so that an invalid source leaves the previous outputs intact.
    await Promise.all(OUTPUT_DIRECTORIES.map(removeDirectory));
    for (const outputFile of outputFiles) {
        await writeOutputFile(outputFile);
    }
    console.log(`Wrote ${outputFiles.length} files. Review the pictures in ${CONTACT_SHEET_DIRECTORY}.`);
}

generateArtwork();
