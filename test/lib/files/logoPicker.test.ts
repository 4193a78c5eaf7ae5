import { launchImageLibraryAsync } from 'expo-image-picker';

import { logoPicker } from '@/lib/files/logoPicker';

const mockSaveAsync = jest.fn();
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(),
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { PNG: 'png' },
}));

function mockPickedImage(width: number, height: number): void {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/picked.jpg', width: 0, height: 0 }],
  });
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync: mockSaveAsync });
  mockSaveAsync.mockResolvedValue({ base64: 'iVBORw0KGgo=' });
}

afterEach(() => jest.clearAllMocks());

it('resolves to a base64 PNG of 512 by 512 pixels', async () => {
  mockPickedImage(3000, 3000);

  expect(await logoPicker.pickLogo()).toBe('iVBORw0KGgo=');
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(mockSaveAsync).toHaveBeenCalledWith({ format: 'png', base64: true });
});

it.each([
  [1001, 400, { originX: 300, originY: 0, width: 400, height: 400 }],
  [400, 1000, { originX: 0, originY: 300, width: 400, height: 400 }],
])('crops a %i by %i image to its central square', async (width, height, expectedCrop) => {
  mockPickedImage(width, height);

  await logoPicker.pickLogo();

  expect(mockContext.crop).toHaveBeenCalledWith(expectedCrop);
});

it('rejects when encoding returns no data', async () => {
  mockPickedImage(100, 100);
  mockSaveAsync.mockResolvedValue({});

  await expect(logoPicker.pickLogo()).rejects.toThrow('no base64 data');
});

it('resolves to null on cancel', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await logoPicker.pickLogo()).toBeNull();
});
