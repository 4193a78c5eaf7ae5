import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { LIVING_ROOM } from '@/dev/scanner/livingRoom';
import { convertCapturedRoom } from '@/domain/scan/convertCapturedRoom';
import { FloorPlanView } from '@/screens/RoomEditor/FloorPlanView';

const { floorPlan, items: scannedItems } = convertCapturedRoom(LIVING_ROOM);

function findItemId(name: string) {
  return scannedItems.find((item) => item.name === name)?.id;
}

function renderPlan({ items = scannedItems, selectedName = '' } = {}) {
  const onSelect = jest.fn();
  render(
    <FloorPlanView
      plan={floorPlan!}
      items={items}
      aspectRatio={4 / 3}
      selectedItemId={findItemId(selectedName) ?? null}
      onSelect={onSelect}
    />,
  );
  return onSelect;
}

it('selects the item of a pressed piece', () => {
  const onSelect = renderPlan();

  fireEvent.press(screen.getByRole('button', { name: 'On the plan: Armchair' }));

  expect(onSelect).toHaveBeenCalledWith(findItemId('Armchair'));
});

it('marks every piece of the selected row', () => {
  renderPlan({ selectedName: 'Dining chair' });

  expect(screen.getAllByRole('button', { selected: true })).toHaveLength(4);
});

it('reports that a switched-off piece is not moving', () => {
  renderPlan();

  expect(screen.getByRole('button', { name: 'On the plan: Toilet, not moving' })).toBeOnTheScreen();
});

it('draws only the switched-off piece dashed', () => {
  renderPlan();

  expect(
    screen.UNSAFE_getAllByType(Path).filter((path) => path.props.strokeDasharray),
  ).toHaveLength(1);
});

it('omits the piece of a deleted item', () => {
  renderPlan({ items: scannedItems.filter((item) => item.name !== 'Armchair') });

  expect(screen.queryByRole('button', { name: /Armchair/ })).toBeNull();
});
