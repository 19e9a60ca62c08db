import { getExtension } from './paths';
import type { FileKind } from './types';

const RAW_EXTENSIONS = ['dng', 'cr2', 'cr3', 'nef', 'arw', 'orf', 'raf'];

// prettier-ignore
const EXTENSIONS_BY_KIND: [FileKind, string[]][] = [
  ['video', [
    'mkv', 'mp4', 'm4v', 'mov', 'avi', 'wmv', 'webm', 'flv', 'mpg', 'mpeg',
    'ts', 'm2ts', 'mts', 'vob', 'ogv', 'ogm', 'divx', 'rmvb', '3gp',
  ]],
  ['photo', ['jpg', 'jpeg', 'png', 'heic', 'heif', ...RAW_EXTENSIONS]],
  ['image', ['gif', 'webp', 'bmp']],
  ['subtitle', ['srt', 'ass', 'ssa', 'vtt']],
];

const KIND_BY_EXTENSION = new Map(
  EXTENSIONS_BY_KIND.flatMap(([kind, extensions]) =>
    extensions.map((extension) => [extension, kind] as const),
  ),
);

export function getFileKind(path: string): FileKind {
  return KIND_BY_EXTENSION.get(getExtension(path)) ?? 'other';
}

export function isRawPhoto(path: string): boolean {
  return RAW_EXTENSIONS.includes(getExtension(path));
}
