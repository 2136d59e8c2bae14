import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import * as layout from '@/app/_layout';
import { Text } from '@/components/ui/Text';

it('a screen that throws gives way to its reason, and Retry brings it back', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Out of order');
    return <Text>Working</Text>;
  }
  renderRouter({ _layout: layout, index: Fragile });
  await screen.findByText(/Out of order/);

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Working')).toBeOnTheScreen();
  log.mockRestore();
});
