import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderPart, renderScreens } from '@/testing/render';
import { Button } from './Button';
import { ChoiceField } from './ChoiceField';
import { ConfirmDialog } from './ConfirmDialog';
import { FactLine } from './FactLine';
import { Figure } from './Figure';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { SwitchRow } from './SwitchRow';
import { Tabs } from './Tabs';
import { Text } from './Text';
import { TextField } from './TextField';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

const CHOICES = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

it.each([{ busy: true }, { disabled: true }])('a button ignores presses when %o', (state) => {
  const onPress = jest.fn();
  renderPart(<Button label="Save" onPress={onPress} {...state} />);
  press('Save');
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('never shows an unknown value as a number', () => {
  renderPart(
    <>
      <Figure label="Jitter" value={null} unit="ms" />
      <FactLine label="Cell" value={null} />
    </>,
  );
  expect(screen.getByText('–')).toBeOnTheScreen();
  expect(screen.queryByText('ms')).toBeNull();
  expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
});

it('a choice field opens its sheet, reports the choice and closes', () => {
  const onChange = jest.fn();
  renderPart(<ChoiceField label="Distance" value="km" choices={CHOICES} onChange={onChange} />);
  expect(screen.queryByRole('radio')).toBeNull();
  press('Distance: Kilometres');
  expect(screen.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  expect(onChange).toHaveBeenCalledWith('mi');
  expect(screen.queryByRole('radio')).toBeNull();
});

it('tabs mark the selected one and report another', () => {
  const onChange = jest.fn();
  renderPart(<Tabs label="Distance" value="km" choices={CHOICES} onChange={onChange} />);
  expect(screen.getByRole('tab', { name: 'Kilometres' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Miles' }));
  expect(onChange).toHaveBeenCalledWith('mi');
});

it('a switch also turns when its words are pressed', () => {
  const onChange = jest.fn();
  renderPart(<SwitchRow label="Street maps" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByText('Street maps'));
  expect(onChange.mock.calls).toEqual([[true]]);
});

it('a dialog cannot be cancelled while its action runs', () => {
  const onCancel = jest.fn();
  const dialog = (busy: boolean) => (
    <ConfirmDialog
      visible
      busy={busy}
      title="Delete?"
      message="It is gone for good."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />
  );
  renderPart(dialog(true));
  press('Cancel');
  expect(onCancel).not.toHaveBeenCalled();
  screen.rerender(dialog(false));
  press('Cancel');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('a text field shows its error in place of its hint, and keeps what was typed', async () => {
  const schema = z.object({ host: z.string().regex(/^\S+$/, 'No spaces') });
  function Form() {
    const form = useForm({
      resolver: zodResolver(schema),
      defaultValues: { host: '' },
      mode: 'onChange',
    });
    return <TextField control={form.control} name="host" label="Host" hint="A name or address" />;
  }
  renderPart(<Form />);
  fireEvent.changeText(screen.getByLabelText('Host'), 'bad host');
  expect(await screen.findByRole('alert')).toHaveTextContent('No spaces');
  expect(screen.queryByText('A name or address')).toBeNull();
  expect(screen.getByLabelText('Host')).toHaveDisplayValue('bad host');
});

it('a query view loads, fails with the cause, retries, and keeps its data through a failed refresh', async () => {
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockRejectedValueOnce(new Error('Disk unreadable'))
    .mockResolvedValueOnce('Three results')
    .mockRejectedValueOnce(new Error('Disk unreadable'));
  function Part() {
    const query = useQuery({ queryKey: ['part'], queryFn });
    return (
      <QueryView query={query}>
        {(data) => <Button label={data} onPress={query.refetch} />}
      </QueryView>
    );
  }
  renderPart(<Part />);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await screen.findByText('Disk unreadable');
  press('Retry');
  fireEvent.press(await screen.findByText('Three results'));
  await screen.findByText(/could not be refreshed/);
  expect(screen.getByText('Three results')).toBeOnTheScreen();
});

describe('Back', () => {
  const routes = {
    index: () => <Text>Home</Text>,
    list: () => <Button label="Open" onPress={() => router.push('/detail')} />,
    detail: () => <Screen title="Detail" />,
  };

  it('returns to the screen before', () => {
    const app = renderScreens(routes, '/list');
    press('Open');
    press('Back');
    expect(app.getPathname()).toBe('/list');
  });

  it('leads to Home from a screen opened by a link', () => {
    const app = renderScreens(routes, '/detail');
    press('Back');
    expect(app.getPathname()).toBe('/');
  });
});
