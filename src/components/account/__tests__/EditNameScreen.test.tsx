import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { learner } from '@/src/testing/testStore';

import { EditNameScreen } from '../EditNameScreen';

async function renderEditedName() {
  await renderScreen(<EditNameScreen />, { routes: { 'PATCH /me': learner } });
  fireEvent.changeText(screen.getByLabelText('Name'), 'New Name');
}

test('Back asks before it discards the typed name', async () => {
  await renderEditedName();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('New Name');
});

test('saving closes the screen without a question', async () => {
  await renderEditedName();

  await pressControl('Save');

  expect(screen).toHavePathname('/');
});
