import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeTransport } from '@/dev/simulator/fakeTransport';
import { createErrorResponse, networkError } from '@/src/testing/fakeApi';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import { manikinRoutes } from '@/src/testing/manikinFixtures';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator, learner } from '@/src/testing/testStore';

import { SimulatorScreen } from '../SimulatorScreen';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: require('react-native').View,
}));

const savedScenario = {
  id: 'scenario-1',
  ownerId: educator.id,
  name: 'Final exam',
  model: 'adult_basic',
  heartRate: 90,
  respRate: 18,
  settings: [{ siteId: 'mitral', soundId: 'mitral-regurgitation', volume: 8 }],
};
const childScenario = { ...savedScenario, id: 'scenario-2', name: 'Ward', model: 'pediatric_pat' };

function renderSimulator({ routes, transport = createFakeTransport(), ...options } = {}) {
  return renderScreen(<SimulatorScreen />, {
    user: educator,
    routes: { ...manikinRoutes, 'GET /scenarios': [savedScenario, childScenario], ...routes },
    services: { simulatorTransport: transport },
    ...options,
  });
}

async function pairManikin(address) {
  await pressControl('Connect a manikin');
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  await pressControl('Connect');
}

async function increaseHeartRate() {
  await pressControl('Rates', 'radio');
  await pressControl('Increase heart rate');
  await pressControl('Scenarios', 'radio');
}

const phoneWindow = Dimensions.get('window');

function widenWindow() {
  act(() => Dimensions.set({ window: { ...phoneWindow, width: 1024 } }));
}

beforeEach(() => Dimensions.set({ window: phoneWindow }));

test('offers no command until a manikin is connected', async () => {
  await renderSimulator();

  await pairManikin('absent.test');

  expect(screen.getByText('Can’t reach the manikin')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('keeps an invalid address and says what is expected', async () => {
  await renderSimulator();

  await pairManikin('192.168.1');

  expect(screen.getByText(/Enter an address like/)).toBeVisible();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('192.168.1');
});

test('pairs by QR code and lists only the scenarios of that model', async () => {
  await renderSimulator();
  await pressControl('Connect a manikin');
  await pressControl('Scan QR code');

  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'ws://pediatric-pat.test' });
  await flushUpdates();

  expect(screen.getByText('Connected')).toBeVisible();
  expect(screen.getByText('Ward')).toBeVisible();
  expect(screen.queryByText('Final exam')).toBeNull();
  expect(screen.queryByText('Heart failure')).toBeNull();
});

test('says why pairing is unavailable where cleartext is blocked', async () => {
  await renderSimulator({ transport: { ...createFakeTransport(), isAvailable: false } });

  await pressControl('Connect a manikin');

  expect(screen.getByText('Pairing needs the phone or tablet app')).toBeVisible();
  expect(screen.queryByLabelText('Address')).toBeNull();
});

test('recovers from a timeout with Reconnect', async () => {
  await renderSimulator();
  await pairManikin('silent.test');

  await pressControl('Send');
  await act(async () => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Simulator did not respond')).toBeVisible();

  await pressControl('Reconnect');
  expect(screen.getByText('Connected')).toBeVisible();
});

test('a refusal stays visible when the layout changes', async () => {
  const transport = createFakeTransport();
  const open = (host, listeners) => ({
    ...transport.open(host, listeners),
    send: (text) =>
      listeners.onMessage(
        JSON.stringify({ type: 'error', id: JSON.parse(text).id, code: 'unknown_sound' }),
      ),
  });
  await renderSimulator({ transport: { ...transport, open } });
  await pairManikin('adult-basic.test');
  await pressControl('Send');

  widenWindow();

  expect(screen.getByText(/doesn’t have one of these sounds/)).toBeVisible();
});

test('a typed scenario name is kept when the layout changes', async () => {
  await renderSimulator();
  await pressControl('Options for Final exam');
  fireEvent.changeText(screen.getByLabelText('Scenario name'), 'Station 4');

  widenWindow();

  expect(screen.getByLabelText('Scenario name')).toHaveDisplayValue('Station 4');
});

test('the sound picker stays open when the layout changes', async () => {
  await renderSimulator();
  await pressControl('Sounds', 'radio');
  await pressControl(/Aortic area/);

  widenWindow();

  expect(screen.getByRole('button', { name: 'No sound' })).toBeVisible();
});

test('the playing sheet stays open when the layout changes', async () => {
  await renderSimulator();
  await pairManikin('adult-basic.test');
  await pressControl('Send');
  await pressControl(/Heart failure/);
  await pressControl(/7 unsent/);

  widenWindow();

  expect(screen.getByText('Unsent changes')).toBeVisible();
});

test('closing the save sheet asks before it discards the typed name', async () => {
  await renderSimulator();
  await pressControl('Save scenario');
  fireEvent.changeText(screen.getByLabelText('Scenario name'), 'Station 4');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Scenario name')).toHaveDisplayValue('Station 4');
});

test('an unreachable address is offered for correction', async () => {
  await renderSimulator();
  await pairManikin('absent.test');

  await pressControl(/New manikin/);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('absent.test:8765');
});

test('the selected site is kept while another section is shown', async () => {
  await renderSimulator();
  await pressControl('Sounds', 'radio');
  await pressControl('List of sites');
  await pressControl(/Mitral area/);

  await pressControl('Rates', 'radio');
  await pressControl('Sounds', 'radio');

  expect(screen.getByText('Mitral area')).toBeVisible();
});

test('a sound chosen for a site is unsent until Send', async () => {
  await renderSimulator();
  await pairManikin('adult-basic.test');
  await pressControl('Send');
  await pressControl('Sounds', 'radio');

  await pressControl('List of sites');
  await pressControl(/Mitral area/);
  await pressControl(/Mitral area/);
  await pressControl(/^Mitral regurgitation/);
  await pressControl('Increase volume');
  await pressControl(/1 unsent/);
  expect(screen.getByText('Mitral regurgitation, volume 7')).toBeVisible();

  await pressControl('Close');
  await pressControl('Send');
  expect(screen.getByText('Up to date')).toBeVisible();
});

test('discarding unsent changes selects the scenario that is playing', async () => {
  await renderSimulator();
  await pairManikin('adult-basic.test');
  await pressControl('Send');
  await pressControl(/Heart failure/);

  await pressControl(/7 unsent/);
  await pressControl('Discard unsent changes');

  expect(screen.getByText('Up to date')).toBeVisible();
  expect(screen.queryByText(/edited/)).toBeNull();
});

test('asks before another scenario replaces unsaved changes', async () => {
  await renderSimulator();
  await increaseHeartRate();

  await pressControl(/Heart failure/);
  await pressControl('Keep editing');

  expect(screen.getByText('Healthy adult (edited)')).toBeVisible();
});

test('updates the saved scenario that the draft started from', async () => {
  const route = 'PUT /scenarios/scenario-1';
  const { fakeApi } = await renderSimulator({ routes: { [route]: savedScenario } });
  await pressControl(/^Final exam/);
  await increaseHeartRate();

  await pressControl('Save scenario');
  await pressControl(/Update the original/);

  expect(fakeApi.getRequests(route)).toMatchObject([
    { body: { name: 'Final exam', heartRate: 91 } },
  ]);
});

test('a refused save shows the reason and keeps the name', async () => {
  await renderSimulator({
    routes: { 'POST /scenarios': createErrorResponse(409, 'too_many_scenarios', 'Delete one.') },
  });
  await pressControl('Save scenario');

  fireEvent.changeText(screen.getByLabelText('Scenario name'), 'Station 4');
  await pressControl('Save as new');

  expect(screen.getByText('Delete one.')).toBeVisible();
  expect(screen.getByLabelText('Scenario name')).toHaveDisplayValue('Station 4');
});

test('presets can be sent on a device that has never loaded its scenarios', async () => {
  await renderSimulator({ isOnline: false, routes: { 'GET /scenarios': networkError } });
  await pairManikin('adult-basic.test');

  await pressControl(/Asthma attack/);
  await pressControl('Send');

  expect(screen.getByText('Playing · HR 112 · RR 28')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save scenario' })).toBeDisabled();
});

test('a learner gets no controls', async () => {
  await renderSimulator({ user: learner });

  expect(screen.getByText('For educators')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Connect a manikin' })).toBeNull();
});

test('lists numbered scenarios in numeric order', async () => {
  const scenarios = ['Station 10', 'Station 2'].map((name) => ({
    ...savedScenario,
    id: name,
    name,
  }));
  await renderSimulator({ routes: { 'GET /scenarios': scenarios } });

  expect(screen.getAllByText(/^Station/)[0]).toHaveTextContent('Station 2');
});
