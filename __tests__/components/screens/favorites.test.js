import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  advanceAppTime,
  findByRole,
  pressButton,
  renderApp,
} from '../../helpers/app/renderApp';

const getShownNames = () =>
  screen
    .getAllByRole('button', {name: /^Connect to/})
    .map(row => /Alpha|Bravo|Charlie/.exec(row.props.accessibilityLabel)[0]);

async function addFavorites({favorites}) {
  for (const [index, name] of ['Alpha', 'Bravo', 'Charlie'].entries()) {
    await favorites.add({network: 'ASL', targetId: `200${index}`, name});
  }
}

beforeEach(async () => {
  await renderApp({prepare: addFavorites});
  await pressButton('Reorder favorites');
});

test('the arrow button moves a favorite up', async () => {
  await pressButton('Move Charlie up');

  expect(getShownNames()).toEqual(['Alpha', 'Charlie', 'Bravo']);
});

test('the screen reader action moves a favorite down', async () => {
  fireEvent(
    await findByRole('button', /^Connect to Alpha/),
    'accessibilityAction',
    {nativeEvent: {actionName: 'down'}},
  );
  await advanceAppTime(0);

  expect(getShownNames()).toEqual(['Bravo', 'Alpha', 'Charlie']);
});

test('dragging a handle past the top moves its favorite to the top', async () => {
  act(() =>
    fireGestureHandler(getByGestureTestId('dragHandle-2'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {translationY: -1000},
      {state: State.END},
    ]),
  );
  await advanceAppTime(100);

  expect(getShownNames()).toEqual(['Charlie', 'Alpha', 'Bravo']);
});

test('Undo returns a removed favorite to its position', async () => {
  await pressButton('Remove favorites');
  await pressButton('Remove Alpha');

  await pressButton('Undo');

  expect(getShownNames()).toEqual(['Alpha', 'Bravo', 'Charlie']);
});
