import { Refusal, problem } from '@/core/errors';
import type { Write } from '@/core/writes';
import { ServerRefusal, type Call } from '@/src/api/http';
import type { FileStorage } from '@/src/services/storage';

import type { ScopedStorage } from './storage/scoped-storage';
import type { BooksOwner } from './storage/stored-books';
import { takingTurns } from './storage/turns';

interface PictureSettings extends BooksOwner {
  files: FileStorage;
  call: Call;
  newId: () => string;
}

/** Only addresses of this shape are ever fetched, so a record cannot send the phone's token elsewhere. */
const PICTURE_URL = /^\/pictures\/([0-9a-f-]{36})$/;
const UNSENT_KEY = 'pictures';
const PNG_FIRST_BYTE = 0x89;
const TRANSFER_TIMEOUT_MS = 90_000;

export function getPictureMimeType(bytes: Uint8Array): string {
  return bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
}

export function pictureFilePrefix({ uid, businessId }: BooksOwner): string {
  return `${uid}.${businessId}.`;
}

export function getPictureUrls(writes: readonly Write[]): string[] {
  return writes.flatMap(
    ({ data }) => ('logoUrl' in data && data.logoUrl) || ('photoUrl' in data && data.photoUrl) || [],
  );
}

/** Logos and product photos: usable at once and offline, uploaded by the sync, and fetched on other phones. */
export class Pictures {
  private readonly inTurn = takingTurns();
  private readonly fetching = new Map<string, Promise<string | null>>();
  private unsent: readonly string[] | undefined;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly settings: PictureSettings,
  ) {}

  /** Keeps a JPEG or PNG, and answers with the address to save as `logoUrl` or `photoUrl`. */
  async add(bytes: Uint8Array): Promise<string> {
    const url = `/pictures/${this.settings.newId()}`;
    try {
      await this.settings.files.write(this.getFileName(url), bytes);
      await this.sendAgain([url]);
    } catch (cause) {
      throw new Refusal(problem('not_saved'), { cause });
    }
    return url;
  }

  /** What an `Image` can show, or null while the picture is neither here nor within reach. */
  uriOf(url: string): Promise<string | null> {
    const result = this.fetching.get(url) ?? this.fetch(url).finally(() => this.fetching.delete(url));
    this.fetching.set(url, result);
    return result;
  }

  async bytesOf(url: string): Promise<Uint8Array | null> {
    return (await this.uriOf(url)) ? this.settings.files.read(this.getFileName(url)) : null;
  }

  async sendAgain(urls: readonly string[]): Promise<void> {
    await this.changeUnsent((unsent) => [
      ...new Set([...unsent, ...urls.filter((url) => PICTURE_URL.test(url))]),
    ]);
  }

  /** Copies the pictures `urls` from the books of `source`, and queues them for upload. */
  async copyFrom(source: BooksOwner, urls: readonly string[]): Promise<void> {
    const { files } = this.settings;
    for (const url of urls) {
      const bytes = await files.read(this.getFileName(url, source));
      if (bytes) await files.write(this.getFileName(url), bytes);
    }
    await this.sendAgain(urls);
  }

  async upload(): Promise<void> {
    for (const url of await this.changeUnsent((unsent) => unsent)) {
      const bytes = await this.settings.files.read(this.getFileName(url));
      if (bytes) await this.send(url, bytes);
      await this.changeUnsent((unsent) => unsent.filter((each) => each !== url));
    }
  }

  private async send(url: string, bytes: Uint8Array): Promise<void> {
    const headers = { 'Content-Type': getPictureMimeType(bytes) };
    const data = new Uint8Array(bytes).buffer;
    try {
      await this.settings.call({ method: 'PUT', url, data, headers, timeout: TRANSFER_TIMEOUT_MS });
    } catch (error) {
      // A picture that the server will never take must not hold up the others.
      const isFinal =
        error instanceof ServerRefusal && error.status < 500 && ![401, 403, 429].includes(error.status);
      if (!isFinal) throw error;
    }
  }

  private async fetch(url: string): Promise<string | null> {
    if (!PICTURE_URL.test(url)) return null;
    const { files, call } = this.settings;
    const uri = await files.uriOf(this.getFileName(url));
    if (uri) return uri;
    const bytes = await call<ArrayBuffer>({ url, responseType: 'arraybuffer' }).catch(() => null);
    if (bytes) await files.write(this.getFileName(url), new Uint8Array(bytes));
    return files.uriOf(this.getFileName(url));
  }

  /** iOS finds no image file without an extension, and reads a PNG under this one all the same. */
  private getFileName(url: string, owner: BooksOwner = this.settings): string {
    return `${pictureFilePrefix(owner)}${PICTURE_URL.exec(url)?.[1]}.jpg`;
  }

  private changeUnsent(change: (unsent: readonly string[]) => readonly string[]): Promise<readonly string[]> {
    return this.inTurn(async () => {
      const before: readonly string[] =
        this.unsent ?? JSON.parse((await this.storage.read(UNSENT_KEY)) ?? '[]');
      const after = change(before);
      if (after !== before) await this.storage.write(UNSENT_KEY, JSON.stringify(after));
      return (this.unsent = after);
    });
  }
}
