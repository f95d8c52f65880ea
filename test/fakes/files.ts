import type { ExportedFile, Files, PickedFile } from '@/lib/device/files';

/** A "PDF" here holds the HTML that it would be printed from. */
export class FakeFiles implements Files {
  cache = new Map<string, Buffer>();
  shared: { name: string; text: string }[] = [];
  saved: { name: string; text: string }[] = [];
  choosesFolder = true;
  picked: PickedFile | null = null;
  private pickedContent = Buffer.alloc(0);

  /** Sets the file that the user will pick. */
  offer(content: string) {
    this.pickedContent = Buffer.from(content);
    this.picked = { uri: 'picked', name: 'backup.json', size: this.pickedContent.length };
  }

  async writeText(name: string, mimeType: string, text: string) {
    this.cache.set(name, Buffer.from(text));
    return { uri: name, name, mimeType };
  }

  writePdf(name: string, html: string) {
    return this.writeText(name, 'application/pdf', html);
  }

  async read({ uri }: { uri: string }) {
    return this.cache.get(uri) ?? this.pickedContent;
  }

  async share(file: ExportedFile) {
    this.shared.push({ name: file.name, text: String(await this.read(file)) });
  }

  withdrawShared() {
    return this.clearCache();
  }

  async saveToFolder(file: ExportedFile, beforeWriting?: () => Promise<void>) {
    await beforeWriting?.();
    if (this.choosesFolder) {
      this.saved.push({ name: file.name, text: String(await this.read(file)) });
    }
    return this.choosesFolder;
  }

  async pick() {
    return this.picked;
  }

  async clearCache() {
    this.cache.clear();
  }
}
