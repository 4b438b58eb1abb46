import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';

import { UnownedWorkSection } from '../UnownedWorkSection';

jest.mock('../isLicenseEditable', () => ({ IS_LICENSE_EDITABLE: true }));

const TRANSFER = 'POST /license/transfers';
const work = { classes: [{ id: 'c1', name: 'Nursing 2' }], lessons: [] };
const educators = [
  { id: 'e1', displayName: 'Eli', email: 'eli@example.edu', role: 'educator', classCount: 0 },
];

test('transfers a class only after confirmation', async () => {
  const { fakeApi } = await renderScreen(<UnownedWorkSection work={work} educators={educators} />, {
    routes: { [TRANSFER]: {} },
  });
  await pressControl('Hand over Nursing 2');
  await pressControl(/Eli/, 'radio');
  expect(fakeApi.getRequests(TRANSFER)).toEqual([]);

  await pressControl('Hand over');

  expect(fakeApi.getRequests(TRANSFER)).toMatchObject([
    { body: { educatorId: 'e1', classIds: ['c1'] } },
  ]);
});
