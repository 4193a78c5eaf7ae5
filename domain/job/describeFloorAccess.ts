/** Returns how an address is reached, such as "Floor 2, no lift". */
export function describeFloorAccess(floor: number, hasLift: boolean): string {
  if (floor === 0) return hasLift ? 'Ground floor, lift' : 'Ground floor';
  const floorName = floor > 0 ? `Floor ${floor}` : `Basement ${-floor}`;
  return `${floorName}, ${hasLift ? 'lift' : 'no lift'}`;
}
