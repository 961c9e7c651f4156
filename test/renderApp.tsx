import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';

export interface RenderedApp {
  services: FakeServices;
  user: ReturnType<typeof userEvent.setup>;
}

export async function renderApp({
  services = createFakeServices(),
}: { services?: FakeServices } = {}): Promise<RenderedApp> {
  // The app runs on real timers, and lists and navigators update from them between
  // a test's steps. Outside act(), React then schedules work as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App services={services} />);
  // Lets the promises that open the ledger settle inside act().
  await act(async () => {});
  return { services, user: userEvent.setup() };
}

/** Simulates a killed process followed by a launch on the same device. */
export async function restartApp(services: FakeServices): Promise<RenderedApp> {
  const { databaseDriver, layoutDirection } = services;
  screen.unmount();
  databaseDriver.closeAllConnections();
  layoutDirection.isRightToLeft = layoutDirection.isRightToLeftAfterRestart;
  return renderApp({ services });
}
