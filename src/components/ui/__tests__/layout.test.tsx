import { fireEvent, render, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Dimensions, ScrollView } from 'react-native';

import { renderScreen } from '@/src/testing/renderScreen';

import { ChipRow, Icon, ListRow, PagedRowGroup, Screen, Text } from '..';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
}

test.each([
  { fontScale: 1, iconCount: 1 },
  { fontScale: 2, iconCount: 0 },
])('a ListRow has $iconCount icon tiles at font scale $fontScale', ({ fontScale, iconCount }) => {
  setWindow(390, fontScale);
  render(<ListRow icon="lungs" title="Breath sounds" />);
  expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(iconCount);
});

test.each([390, 1024])('a Screen %i points wide shows its sidebar once, first', async (width) => {
  setWindow(width, 1);
  await renderScreen(
    <Screen sidebar={<Text>Sidebar text</Text>}>
      <Text>Main text</Text>
    </Screen>,
  );
  expect(screen.getAllByText(/text$/).map(({ children }) => children[0])).toEqual([
    'Sidebar text',
    'Main text',
  ]);
});

test('a PagedRowGroup renders 30 rows, and the next ones on request', () => {
  const rows = range(35).map((index) => <Text key={index}>Row</Text>);
  render(<PagedRowGroup>{rows}</PagedRowGroup>);
  expect(screen.getAllByText('Row')).toHaveLength(30);

  fireEvent.press(screen.getByRole('button', { name: 'Show 5 more' }));

  expect(screen.getAllByText('Row')).toHaveLength(35);
});

test('a ChipRow scrolls its selected chip into view', () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  const options = [{ value: 'video', label: 'Videos' }];
  render(<ChipRow label="Section" options={options} value="video" onChange={jest.fn()} />);

  fireEvent(screen.getByRole('radio'), 'layout', { nativeEvent: { layout: { x: 400 } } });

  expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ x: 280 }));
});
