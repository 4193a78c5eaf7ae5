import { selectSettings } from '@/redux/selectors/tables';
import { selectToast } from '@/redux/slices/toast';
import { pickLogo, removeLogo } from '@/redux/thunks/logo';
import { buildSettings } from '@/test/builders';
import { createStoreServices, startStore } from '@/test/support/launchStore';

async function launchWithLogo(pickResult: () => Promise<string | null> = async () => 'bmV3') {
  const services = createStoreServices({ logoPicker: { pickLogo: pickResult } });
  await services.files.writeLogo('old.png', 'b2xk');
  await services.repository.writeTable('settings', buildSettings({ logoFileName: 'old.png' }));

  /** Returns the data of the logo that the next launch would print. */
  async function readStoredLogo() {
    const { logoFileName } = selectSettings((await startStore(services)).getState());
    return logoFileName && services.files.readLogo(logoFileName);
  }

  return { ...services, store: await startStore(services), readStoredLogo };
}

it('stores the picked logo and deletes the previous file', async () => {
  const { store, files, readStoredLogo } = await launchWithLogo();

  await store.dispatch(pickLogo());

  expect(await readStoredLogo()).toBe('bmV3');
  expect(files.logos.has('old.png')).toBe(false);
});

it('keeps the previous file while the stored settings reference it', async () => {
  const { store, repository, readStoredLogo } = await launchWithLogo();
  repository.shouldFailWrites = true;

  await store.dispatch(pickLogo());

  expect(await readStoredLogo()).toBe('b2xk');
});

it('changes nothing when the picker is cancelled', async () => {
  const { store, readStoredLogo } = await launchWithLogo(async () => null);

  await store.dispatch(pickLogo());

  expect(await readStoredLogo()).toBe('b2xk');
  expect(selectToast(store.getState())).toBeNull();
});

it('reports a picker failure', async () => {
  const { store } = await launchWithLogo(() => Promise.reject(new Error('Undecodable image')));

  await store.dispatch(pickLogo());

  expect(selectToast(store.getState())?.message).toMatch(/^Could not add that picture/);
});

it('keeps the previous logo when the new file cannot be written', async () => {
  const { store, files, readStoredLogo } = await launchWithLogo();
  jest.spyOn(files, 'writeLogo').mockRejectedValue(new Error('Disk full'));

  await store.dispatch(pickLogo());

  expect(await readStoredLogo()).toBe('b2xk');
  expect(selectToast(store.getState())?.tone).toBe('error');
});

it('removes the setting and the file', async () => {
  const { store, files, readStoredLogo } = await launchWithLogo();

  await store.dispatch(removeLogo());

  expect(await readStoredLogo()).toBeNull();
  expect(files.logos.size).toBe(0);
});
