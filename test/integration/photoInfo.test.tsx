import { screen } from '@testing-library/react-native';
import { readUri } from '../../dev/node/readUri';
import { createSambaServices } from '../support/createSambaServices';
import { buildJpeg } from '../support/photos/photoFixtures';
import { renderApp } from '../support/renderApp';
import { startSamba } from '../support/samba';
import { openTab, pressButton } from '../support/screenActions';

// Ranged reads use `fetch`, which jest-expo replaces with a mock that reaches no socket.
beforeAll(() => {
  globalThis.fetch = async (url) => new Response(await readUri(String(url)));
});

it('acceptance check 9: Info shows every EXIF field of a photo and a map pin', async () => {
  const samba = await startSamba();
  samba.writeFile('Photos/Sydney/IMG_0001.jpg', await buildJpeg({ imageDataLength: 2_400_000 }));
  await renderApp(await createSambaServices(samba));

  await openTab('Photos');
  await pressButton(/^IMG_0001\.jpg/);
  await pressButton('Info');

  expect(await screen.findByTestId('map-pin -33.8750 151.2500')).toBeOnTheScreen();
  const expectedTexts = [
    '5 March 2024',
    'Taken on Tuesday at 10:00',
    'Canon EOS R6',
    'RF35mm F1.8 MACRO IS STM',
    'ƒ/1.8',
    '1/250 s',
    '200',
    'IMG_0001.jpg',
    '2 MP · 1500 × 1000 · 2.4 MB',
    'Media/Photos/Sydney',
    '33.8750° S, 151.2500° E',
  ];
  expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});
