import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { screen } from 'expo-router/testing-library';

import type { BlockKind } from '@/src/data/api';
import { createBlock } from '@/src/data/authoring/lessonContent';
import { selectLessonEdit } from '@/src/data/authoring/lessonEditsSlice';
import {
  buildOwnLesson,
  buildTextBlock,
  createLessonRoutes,
  LESSON_ID,
} from '@/src/testing/authoringFixtures';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator } from '@/src/testing/testStore';

import { BlockEditorScreen } from '../BlockEditorScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const media = { id: 'media-1', url: '/media/media-1.pdf', mime: 'application/pdf' };

async function renderEditor(kind: BlockKind, uploadResponse: unknown = media, isOnline = true) {
  const lesson = buildOwnLesson([buildTextBlock('First'), { ...createBlock(kind), id: 'b' }]);
  const { store, fakeApi } = await renderScreen(<BlockEditorScreen />, {
    user: educator,
    isOnline,
    routes: {
      ...createLessonRoutes(lesson),
      'POST /media': uploadResponse,
      [`HEAD ${media.url}`]: null,
    },
    path: 'lesson-builder/[id]/blocks/[blockId]',
    url: `/lesson-builder/${LESSON_ID}/blocks/b`,
  });
  await screen.findByText('Block 2 of 2');
  return {
    getBlocks: () => selectLessonEdit(store.getState(), LESSON_ID)?.content.blocks,
    listUploadedParts: () =>
      fakeApi
        .getRequests('POST /media')
        .flatMap(({ body }) => (body as { getParts: () => unknown[] }).getParts()),
  };
}

async function uploadPdf(size = 1000) {
  const asset = {
    uri: 'file:///cache/a.pdf',
    name: 'a.pdf',
    mimeType: media.mime,
    lastModified: 0,
  };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, size }] });
  await pressControl(/Upload a PDF/);
}

test('uploads a document by its URI and puts it in the block', async () => {
  const { getBlocks, listUploadedParts } = await renderEditor('file');

  await uploadPdf();

  await screen.findByText('Remove this file');
  expect(listUploadedParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/a.pdf', type: 'application/pdf' },
  ]);
  expect(getBlocks()?.[1].media).toEqual(media);
});

test('uploads a photo that has no name or type', async () => {
  const { listUploadedParts } = await renderEditor('image');
  const assets = [{ uri: 'file:///cache/1.jpg', width: 4, height: 3 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  await pressControl(/Choose from your photos/);

  await screen.findByText('Remove this file');
  expect(listUploadedParts()).toMatchObject([
    { uri: 'file:///cache/1.jpg', type: 'application/octet-stream' },
  ]);
});

test('refuses a file over 100 MB without sending it', async () => {
  const { listUploadedParts } = await renderEditor('file');

  await uploadPdf(104_857_601);

  expect(await screen.findByText('This file is larger than 100 MB.')).toBeVisible();
  expect(listUploadedParts()).toEqual([]);
});

test('shows the reason for a refusal', async () => {
  await renderEditor('file', createErrorResponse(415, 'unsupported_file_type', 'Not a PDF.'));

  await uploadPdf();

  expect(await screen.findByText('Not a PDF.')).toBeVisible();
});

test('a canceled upload leaves the block empty and shows no error', async () => {
  const { getBlocks } = await renderEditor('file', () => new Promise(() => {}));
  await uploadPdf();
  await screen.findByLabelText('Cancel upload');

  await pressControl('Cancel upload');

  expect(await screen.findByText('Upload a PDF')).toBeVisible();
  expect(screen.queryByText(/wasn’t uploaded/)).toBeNull();
  expect(getBlocks()).toBeUndefined();
});

test('disables uploads offline', async () => {
  await renderEditor('file', media, false);

  expect(screen.getByRole('button', { name: /Upload a PDF/ })).toBeDisabled();
});

test('moves a block without dragging', async () => {
  const { getBlocks } = await renderEditor('text');

  await pressControl('Move up');

  expect(getBlocks()?.map(({ id }) => id)).toEqual(['b', 'first']);
});
