import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const listOf = (rows: string[]) => (
  <List data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
);

jest.useFakeTimers();

test('a row may report its size after it has been removed', async () => {
  render(listOf(['kept', 'deleted']));
  let cell = await screen.findByText('deleted');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['kept']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
