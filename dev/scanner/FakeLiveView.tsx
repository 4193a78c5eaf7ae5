import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/data/palette';
import { getFootprint, getTopM } from '@/domain/scan/boxes';
import { capturedRoomSchema } from '@/domain/scan/capturedRoomSchema';
import { parseCapturedRoom, type ScanBox, type ScannedRoom } from '@/domain/scan/parseCapturedRoom';
import { createPolygonPath } from '@/domain/scan/planGeometry';
import { calculateBounds, getEdges, type Vector } from '@/domain/scan/vectors';
import type { RoomScanner } from '@/types/scanner';

const MARGIN_CM = 30;

/** Projects a ground point at `heightM` isometrically, in centimetres. */
function projectPoint([x, y]: Vector, heightM: number): Vector {
  return [(x - y) * 87, (x + y) * 50 - heightM * 100];
}

/** Returns the projected sides and top of `box`. */
function projectFaces(box: ScanBox): Vector[][] {
  const footprint = getFootprint(box);
  const topM = getTopM(box);
  const sides = getEdges(footprint).map(([start, end]) => [
    projectPoint(start, box.elevationM),
    projectPoint(end, box.elevationM),
    projectPoint(end, topM),
    projectPoint(start, topM),
  ]);
  return [...sides, footprint.map((corner) => projectPoint(corner, topM))];
}

/** Draws the room so far as a wireframe, in place of RoomPlan's camera view. */
export function FakeLiveView({
  addListener,
}: Pick<RoomScanner, 'addListener'>): ReactElement | null {
  const [room, setRoom] = useState<ScannedRoom | null>(null);

  useEffect(
    () =>
      addListener((event) => {
        if (event.type === 'progress' && capturedRoomSchema.safeParse(event.capturedRoom).success) {
          setRoom(parseCapturedRoom(event.capturedRoom));
        }
      }),
    [addListener],
  );

  if (!room?.walls.length) return null;

  const surfaceFaces = [...room.walls, ...room.doors, ...room.windows].flatMap(projectFaces);
  const objectFaces = room.objects.flatMap(projectFaces);
  const { min, max } = calculateBounds([...surfaceFaces, ...objectFaces].flat());
  const viewBox = [
    min[0] - MARGIN_CM,
    min[1] - MARGIN_CM,
    max[0] - min[0] + 2 * MARGIN_CM,
    max[1] - min[1] + 2 * MARGIN_CM,
  ].join(' ');
  const layers = [
    { faces: surfaceFaces, color: LIGHT_COLORS.onHeader, fillOpacity: 0.03 },
    { faces: objectFaces, color: LIGHT_COLORS.accent, fillOpacity: 0.18 },
  ];

  return (
    <View style={styles.container}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {layers.map(({ faces, color, fillOpacity }) => (
          <G
            key={color}
            fill={color}
            fillOpacity={fillOpacity}
            stroke={color}
            strokeWidth={3}
            strokeLinejoin="round"
          >
            {faces.map((face, index) => (
              <Path key={index} d={createPolygonPath(face)} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 96, bottom: 0, left: 0, right: 0 },
});
