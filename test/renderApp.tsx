import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createServices } from './createServices';
import { createStorageWith, TestApp } from './TestApp';

/** Renders the real app over in-memory stand-ins. */
export async function renderApp({ data, storage, serviceOverrides } = {}) {
  const { services, device } = createServices({
    storage: storage ?? (data && (await createStorageWith(data))),
  });
  await render(<App services={{ ...services, ...serviceOverrides }} />);
  await screen.findAllByRole('heading');
  return {
    device,
    storage: services.storage,
    readStoredRecords: async () =>
      (await TestApp.open({ storage: services.storage.clone() })).records,
  };
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
