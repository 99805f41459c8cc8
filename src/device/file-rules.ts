import { refuse } from '@/core/errors';

/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST_NAME = 60;
const MEGABYTE = 1024 * 1024;

/** Keeps the letters and digits of every script, and nothing that a path or a URI treats specially. */
export function fileNameOf(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  return `${[...words].slice(0, LONGEST_NAME).join('').trim() || 'Tillslate'}.${extension}`;
}

export function checkFileSize(size: number, mostBytes: number): void {
  if (size > mostBytes) refuse('file_too_large', { limit: Math.floor((mostBytes / MEGABYTE) * 10) / 10 });
}
