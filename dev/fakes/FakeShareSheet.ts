import type {ShareSheet} from '../../src/services/device';

type SharedFile = Parameters<ShareSheet['shareFile']>[0];

export class FakeShareSheet implements ShareSheet {
    readonly sharedTexts: string[] = [];
    readonly sharedFiles: SharedFile[] = [];

    async shareText(text: string): Promise<void> {
        this.sharedTexts.push(text);
    }

    async shareFile(file: SharedFile): Promise<void> {
        this.sharedFiles.push(file);
    }
}
