import type { Vehicle } from '@/types/settings';

/** The trade's planning density for household goods: 7 lb per cubic foot. */
const DENSITY_KG_PER_M3 = 112;
/** The part of a vehicle's gross volume that can be filled. */
const USABLE_VOLUME_FRACTION = 0.85;

interface VehiclePlan {
  vehicle: Vehicle;
  loadCount: number;
  /** Part of the usable volume that each load takes, from 0 to 1. */
  fillFraction: number;
}

export function estimateWeight(volumeM3: number): number {
  return volumeM3 * DENSITY_KG_PER_M3;
}

function planLoads(volumeM3: number, vehicle: Vehicle): VehiclePlan {
  const volumeLoads = volumeM3 / (vehicle.grossVolumeM3 * USABLE_VOLUME_FRACTION);
  const weightLoads = estimateWeight(volumeM3) / vehicle.payloadKg;
  // toPrecision discards binary error, which would add a load to an exactly full vehicle.
  const loadCount = Math.ceil(Number(Math.max(volumeLoads, weightLoads).toPrecision(12)));
  return { vehicle, loadCount, fillFraction: Math.min(volumeLoads / loadCount, 1) };
}

/**
 * Returns the smallest of the `vehicles` that need the fewest loads, by volume and by weight.
 * Returns null when there is no vehicle or nothing to move.
 */
export function chooseVehicle(volumeM3: number, vehicles: readonly Vehicle[]): VehiclePlan | null {
  if (volumeM3 <= 0) return null;
  const plans = vehicles
    .map((vehicle) => planLoads(volumeM3, vehicle))
    .sort(
      (first, second) =>
        first.loadCount - second.loadCount ||
        first.vehicle.grossVolumeM3 - second.vehicle.grossVolumeM3,
    );
  return plans[0] ?? null;
}
