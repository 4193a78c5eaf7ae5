import { screen } from '@testing-library/react-native';

import { buildItem } from '@/test/builders';
import { press, typeText } from '@/test/support/renderApp';
import { renderRoom } from '@/test/support/renderRoom';

describe('a box count that is being typed', () => {
  it('gives way to the estimate while the field still has the focus', async () => {
    await renderRoom({ boxesMedium: 2 });
    await typeText('Medium box', '0');

    await press('Add 12 boxes');

    expect(screen.getByLabelText('Medium box')).toHaveDisplayValue('6');
  });

  it('returns to the earlier count, not a prefix, when the piece limit refuses it', async () => {
    const items = Array.from({ length: 10 }, () => buildItem({ qty: 980 }));
    await renderRoom({ items, boxesMedium: 2 });

    await typeText('Medium box', '99');
    await typeText('Medium box', '999');

    expect(screen.getByLabelText('Medium box')).toHaveDisplayValue('2');
  });
});
