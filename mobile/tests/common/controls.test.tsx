import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform, ScrollView } from 'react-native';

import { Button, Dialog, Select, Sheet, Text, TextField } from '@/components/common';

import { renderComponent } from '../support/renderComponent';

const STATIONS = [
  { value: '1', label: 'Jeppe', description: 'Gauteng' },
  { value: '2', label: 'Môrreesburg', description: 'Western Cape' },
];

function openSelect(options = STATIONS) {
  const onChange = jest.fn();
  renderComponent(
    <Select label="Station" isSearchable options={options} value={null} onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Station' }));
  return onChange;
}

test('a button that is sending ignores a second tap', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Send" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a field’s error replaces its hint', () => {
  renderComponent(<TextField label="Phone" hint="For the investigator" error="Enter a number" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  expect(screen.queryByText('For the investigator')).toBeNull();
});

function renderSheet(onClose) {
  renderComponent(
    <Sheet isVisible title="Details" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
}

if (Platform.OS === 'android') {
  test('Android’s Back closes a sheet', () => {
    const onClose = jest.fn();
    renderSheet(onClose);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalled();
  });
} else {
  test('a sheet on iOS presents no native modal, which could outlive it', () => {
    renderSheet(jest.fn());

    expect(screen.getByText('Content')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
}

test('a dialog’s Cancel button does not scroll out of view with its text', () => {
  renderComponent(<Dialog isVisible title="Delete?" message="Long text" confirmLabel="Delete" />);

  const scrollingContent = within(screen.UNSAFE_getByType(ScrollView));

  expect(scrollingContent.getByText('Long text')).toBeOnTheScreen();
  expect(scrollingContent.queryByText('Cancel')).toBeNull();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('choosing an option reports it and closes the list', () => {
  const onChange = openSelect();

  fireEvent.press(screen.getByRole('radio', { name: /Jeppe/ }));

  expect(onChange).toHaveBeenCalledWith('1');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('searching a select ignores letter case, accents and outer spaces', () => {
  openSelect();

  fireEvent.changeText(screen.getByRole('searchbox'), ' MORREES ');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Môrreesburg, Western Cape');
});

test('a select with 1,200 options mounts only the first rows', () => {
  openSelect(
    Array.from({ length: 1200 }, (_, index) => ({ value: `${index}`, label: `Station ${index}` })),
  );

  expect(screen.getAllByRole('radio')).toHaveLength(20);
});

test('a render of the screen does not remount the rows of an open select', () => {
  const onChange = openSelect();
  const row = screen.getByRole('radio', { name: /Jeppe/ });

  screen.rerender(
    <Select
      label="Station"
      isSearchable
      options={[...STATIONS]}
      value={null}
      onChange={onChange}
    />,
  );
  fireEvent.press(row);

  expect(onChange).toHaveBeenCalledWith('1');
});
