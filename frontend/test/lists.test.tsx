import { beforeAll, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeBackend } from './support/backend';
import { renderApp } from './support/render-app';

const backend = fakeBackend();
const NAMES = ['Almond Soap', 'Lime Soap', 'Neem Soap', 'Rose Soap', 'Tulsi Soap'];
let salesperson;
beforeAll(async () => {
  const business = await backend.openBusiness();
  for (const name of NAMES) await business.addProduct({ name });
  salesperson = await business.join('salesperson');
});

async function search(typed, names) {
  fireEvent.changeText(await screen.findByLabelText('Search'), typed);
  const shown = () => screen.queryAllByText(/ Soap$/).map(({ children }) => children[0]);
  await waitFor(() => expect(shown().sort()).toEqual(names));
}

test("each record that a search finds gets a new row, which cannot hold another's state", async () => {
  await renderApp(backend, { person: salesperson, path: '/products' });
  await search('rose', ['Rose Soap']);
  const rose = screen.getByText('Rose Soap');
  await search('tulsi', ['Tulsi Soap']);
  expect(screen.getByText('Tulsi Soap') === rose).toBe(false);

  fireEvent.press(screen.getByText('Tulsi Soap'));
  await screen.findByRole('heading', { name: 'Product' });
  expect(screen.getByText(/ Soap$/)).toHaveTextContent('Tulsi Soap');
});

test("a row's size may arrive after a search has removed the row", async () => {
  await renderApp(backend, { person: salesperson, path: '/products' });
  await search('soap', NAMES);
  let cell = screen.getByText('Tulsi Soap');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await search('soapx', []);
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } })).not.toThrow();
  await search('soap', NAMES);
});
