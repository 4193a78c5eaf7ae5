import { createSignatureDrawing, type Stroke } from '@/domain/quote/signatureDrawing';

const LINE: Stroke = [
  [100, 50],
  [160.26, 80],
];

it('crops a stroke to its bounding box', () => {
  expect(createSignatureDrawing([LINE])).toEqual({
    width: 69,
    height: 38,
    path: 'M4.0 4.0L4.0 4.0L64.3 34.0',
  });
});

it('draws a stroke of one point as a dot', () => {
  expect(createSignatureDrawing([LINE, [[130, 40]]])).toEqual({
    width: 69,
    height: 48,
    path: 'M4.0 14.0L4.0 14.0L64.3 44.0M34.0 4.0L34.0 4.0',
  });
});

it('refuses an empty pad', () => {
  expect(createSignatureDrawing([])).toBeNull();
});

it('refuses an accidental touch', () => {
  expect(createSignatureDrawing([[[10, 10]], [[15, 12]]])).toBeNull();
});
