import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../App';
import {NIGHT_ID} from './fixtures';

const ANIMATION_MS = 400;

beforeEach(() => jest.useFakeTimers());

export async function advanceTime(durationMs = ANIMATION_MS) {
  // The second pass runs the timers that effects of the first one started.
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

export async function renderTab(services, name) {
  await renderApp(services);
  await tapControl(new RegExp(`^${name}`), 'tab');
}

export function renderNight(services) {
  services.launchLink = `nightjar://night/${NIGHT_ID}`;
  return renderApp(services);
}

/** An open sheet is rendered last, so its control wins over one behind it. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, {name}).at(-1);
}

export async function tapControl(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
