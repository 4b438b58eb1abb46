import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@/src/testing/interactions';
import { renderClassScreen } from '@/src/testing/renderClassScreen';

import { RosterImportScreen } from '../RosterImportScreen';

test('a pasted list that cannot be read has its error at the field', async () => {
  await renderClassScreen(<RosterImportScreen />, {});
  fireEvent.changeText(screen.getByLabelText('Or paste a list'), 'name,id\nAna,1');

  await pressControl('Preview list');

  expect(screen.getByHintText(/no email column/)).toHaveDisplayValue('name,id\nAna,1');
});
