import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { wentOffline } from '@/src/data/connectivitySlice';
import {
  buildAssignment,
  buildInvitedStudent,
  buildStudent,
  nursingClass,
} from '@/src/testing/classFixtures';
import { createErrorResponse, FakeResponse } from '@/src/testing/fakeApi';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import { renderClassScreen } from '@/src/testing/renderClassScreen';

import { ClassDetailScreen } from '../ClassDetailScreen';

const ROSTER = 'GET /classes/class-1/roster';

function renderDetail(routes = {}) {
  return renderClassScreen(<ClassDetailScreen />, {
    [ROSTER]: [buildStudent('José Sample'), buildInvitedStudent('Ben Sample')],
    'GET /classes/class-1/assignments': [buildAssignment()],
    ...routes,
  });
}

test('a student who joins appears when the socket reports a change', async () => {
  const { fakeApi, sockets } = await renderDetail();

  fakeApi.routes[ROSTER] = [buildStudent('Zoë Sample')];
  act(() => void sockets[0].onmessage());
  await flushUpdates();

  expect(screen.getByText('Zoë Sample')).toBeVisible();
});

test('an unchanged poll keeps the roster', async () => {
  const { fakeApi } = await renderDetail();

  fakeApi.routes[ROSTER] = new FakeResponse(304, '');
  act(() => jest.advanceTimersByTime(3000));
  await flushUpdates();

  expect(screen.getByText('1 student')).toBeVisible();
  expect(screen.getByText('1 invited')).toBeVisible();
});

test('search ignores accents', async () => {
  await renderDetail();

  fireEvent.changeText(screen.getByLabelText('Search students'), 'JOSÈ');

  expect(screen.getByText('José Sample')).toBeVisible();
  expect(screen.queryByText('Ben Sample')).toBeNull();
});

test('replaces the code only after confirmation', async () => {
  const route = 'POST /classes/class-1/join-code';
  const { fakeApi } = await renderDetail({ [route]: nursingClass });

  await pressControl('Replace the code');
  expect(fakeApi.getRequests(route)).toHaveLength(0);

  await pressControl('Replace code');
  expect(fakeApi.getRequests(route)).toHaveLength(1);
});

test('resends an invitation', async () => {
  await renderDetail({ 'POST /classes/class-1/invitations/invitation-1/resend': null });

  await pressControl(/Ben Sample/);
  await pressControl(/Resend invitation/);

  expect(screen.getByText('Invitation sent to ben-sample@example.edu')).toBeOnTheScreen();
});

test('offline, it keeps the roster and disables every write', async () => {
  const { store } = await renderDetail();

  act(() => void store.dispatch(wentOffline()));

  expect(screen.getByText(/You’re offline/)).toBeVisible();
  expect(screen.getByText('José Sample')).toBeVisible();
  expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
  for (const name of ['Class settings', 'Replace the code', 'Import roster']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('an archived class has no code and can be restored', async () => {
  await renderDetail({ 'GET /classes/class-1': { ...nursingClass, archived: true } });

  expect(screen.queryByText('ABCD 2345')).toBeNull();
  expect(screen.getByRole('button', { name: 'Restore class' })).toBeEnabled();
});

test('Retry loads the class after a failure', async () => {
  const { fakeApi } = await renderDetail({
    'GET /classes/class-1': createErrorResponse(503, 'unavailable'),
  });

  fakeApi.routes['GET /classes/class-1'] = nursingClass;
  await pressControl('Retry');

  expect(screen.getByText('ABCD 2345')).toBeVisible();
});

test('a search moves the roster to the top of the screen', async () => {
  await renderDetail();

  fireEvent.changeText(screen.getByLabelText('Search students'), 'jose');

  expect(screen.getByText('José Sample')).toBeVisible();
  expect(screen.queryByText('Progress dashboard')).toBeNull();
});

test('an invitation cannot be resent after the license has ended', async () => {
  await renderDetail({ 'GET /classes/class-1': { ...nursingClass, licenseEnded: true } });

  await pressControl(/Ben Sample/);

  expect(screen.getByRole('button', { name: /Resend invitation/ })).toBeDisabled();
});

test('closed assignments are listed from the most recent', async () => {
  await renderDetail({
    'GET /classes/class-1/assignments': [
      buildAssignment({ id: 'first', lessonTitle: 'Week 1', dueAt: '2020-01-08T12:00:00Z' }),
      buildAssignment({ id: 'second', lessonTitle: 'Week 2', dueAt: '2020-01-15T12:00:00Z' }),
    ],
  });

  await pressControl('Assignments', 'radio');
  await screen.findByText('Week 1');

  expect(screen.getAllByText(/^Week/)[0]).toHaveTextContent('Week 2');
});
