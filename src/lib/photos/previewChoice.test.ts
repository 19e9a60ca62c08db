import { listImageCandidates } from './previewChoice';

function createContents(previewSizes: [number, number][], orientation = 1) {
  const previews = previewSizes.map(([width, height]) => ({
    width,
    height,
    range: { offset: 0, length: 1 },
    isSelfOriented: false,
  }));
  return { metadata: { width: 6000, height: 4000, orientation }, previews };
}

const listWidths = (...parameters: Parameters<typeof listImageCandidates>) =>
  listImageCandidates(...parameters).map(({ preview }) => preview?.width ?? 'file');

const PREVIEW_SIZES: [number, number][] = [
  [1620, 1080],
  [160, 107],
  [6000, 4000],
  [570, 375],
];

it('makes a thumbnail from the smallest preview that is sharp enough', () => {
  expect(listWidths(createContents(PREVIEW_SIZES), 'thumbnail', true)[0]).toBe(570);
});

it('shows a RAW file by its largest preview, and tries the file itself last', () => {
  expect(listWidths(createContents(PREVIEW_SIZES), 'screen', true)).toEqual([6000, 1620, 'file']);
});

it('shows a JPEG by its own pixels', () => {
  expect(listWidths(createContents(PREVIEW_SIZES), 'screen', false)).toEqual(['file']);
});

it('skips a preview with black bars', () => {
  expect(listWidths(createContents([[640, 480]]), 'thumbnail', false)).toEqual(['file']);
});

it('skips the preview of a mirrored JPEG, which a rotation cannot make upright', () => {
  expect(listWidths(createContents(PREVIEW_SIZES, 2), 'thumbnail', false)).toEqual(['file']);
});
