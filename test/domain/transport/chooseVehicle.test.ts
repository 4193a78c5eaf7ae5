import { chooseVehicle, estimateWeight } from '@/domain/transport/chooseVehicle';

const VAN = { id: 'van', name: 'Van', grossVolumeM3: 12, payloadKg: 1500 };
const LUTON = { id: 'luton', name: 'Luton', grossVolumeM3: 18, payloadKg: 1200 };
const TRUCK = { id: 'truck', name: 'Truck', grossVolumeM3: 34, payloadKg: 3000 };
const VEHICLES = [TRUCK, VAN, LUTON];

it('estimates 112 kg per m³', () => {
  expect(estimateWeight(20)).toBe(2240);
});

it('chooses the smallest vehicle that takes the volume, even when it is exactly full', () => {
  expect(chooseVehicle(10.2, VEHICLES)).toEqual({ vehicle: VAN, loadCount: 1, fillFraction: 1 });
});

it('skips a vehicle that takes the volume but not the weight', () => {
  expect(chooseVehicle(14, VEHICLES)?.vehicle).toBe(TRUCK);
});

it('reports the fill level of the usable volume', () => {
  expect(chooseVehicle(20, VEHICLES)?.fillFraction).toBeCloseTo(0.69);
});

it('takes the fewest loads when no vehicle takes everything', () => {
  expect(chooseVehicle(50, VEHICLES)).toMatchObject({ vehicle: TRUCK, loadCount: 2 });
});

it('chooses nothing for an empty job', () => {
  expect(chooseVehicle(0, VEHICLES)).toBeNull();
});

it('chooses nothing from an empty list', () => {
  expect(chooseVehicle(20, [])).toBeNull();
});
