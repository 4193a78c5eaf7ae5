import { createRoom } from '@/domain/inventory/createRoom';
import { buildRoom } from '@/test/builders';

describe('createRoom', () => {
  it('names the first room of a type after the type', () => {
    expect(createRoom('room-1', 'bedroom', [buildRoom()]).name).toBe('Bedroom');
  });

  it('takes the lowest unused number', () => {
    const rooms = [buildRoom({ name: 'Bedroom' }), buildRoom({ name: 'Bedroom 3' })];

    expect(createRoom('room-1', 'bedroom', rooms).name).toBe('Bedroom 2');
  });
});
