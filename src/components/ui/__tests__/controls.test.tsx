import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button, OptionSheet, RichText, Stepper, TextField } from '..';
import { InputBox } from '../InputBox';

test('RichText separates paragraphs, bullets and bold text', () => {
  render(<RichText>{'Intro with **bold**:\n- One\n- Two\n\nEnd'}</RichText>);
  for (const text of ['Intro with bold:', 'bold', 'One', 'Two', 'End'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('RichText keeps other markup as text', () => {
  render(<RichText>{'<b>x</b> and 2 ** 3'}</RichText>);
  expect(screen.getByText('<b>x</b> and 2 ** 3')).toBeOnTheScreen();
});

test('a loading Button ignores presses', () => {
  render(<Button label="Save" loading onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a password TextField can be revealed', () => {
  render(<TextField label="Password" secureTextEntry />);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('an invalid TextField keeps its error frame while focused', () => {
  render(<TextField label="Email" error="Enter an email address" />);
  fireEvent(screen.getByLabelText('Email'), 'focus');
  expect(screen.UNSAFE_getByType(InputBox).findByType(View).children[0]).toHaveStyle({
    borderColor: '#C0271D',
  });
});

test('Stepper clamps to its maximum', () => {
  const onChange = jest.fn();
  render(<Stepper label="Attempts" value={9} min={1} max={10} step={5} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase attempts' }));
  expect(onChange).toHaveBeenCalledWith(10);
});

test('OptionSheet reports the choice and closes', () => {
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  render(
    <OptionSheet
      visible
      label="Speed"
      options={[{ value: 0.5, label: 'Slow' }]}
      value={1}
      onChange={onChange}
      onClose={onClose}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Slow' }));
  expect(onChange).toHaveBeenCalledWith(0.5);
  expect(onClose).toHaveBeenCalled();
});
