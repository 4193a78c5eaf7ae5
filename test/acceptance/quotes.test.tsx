import { screen } from '@testing-library/react-native';

import { buildRateCard, buildSettings, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { buildJobOfVolume, LOGO_BASE64 } from '@/test/builders/quotes';
import { openQuote } from '@/test/support/openQuote';
import { readHtmlText } from '@/test/support/readHtmlText';
import { openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';

it('check 6: 20 m³, 10 km and two floors cost 660.00, and 792.00 with tax', async () => {
  await renderApp({
    jobs: [buildJobOfVolume(20, { distanceKm: 10, originFloor: 2 })],
    rateCards: [
      buildRateCard({ pricePerM3: 30, perKm: 2, stairCarryPerFloorPerM3: 1, taxPct: 20 }),
    ],
  });

  await openJob();

  expect(screen.getByLabelText('Subtotal, €660.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, €792.00')).toBeOnTheScreen();
});

it('check 7: a quote for 1 m³ has the minimum charge of 150 as its subtotal', async () => {
  const app = await renderApp({
    jobs: [buildJobOfVolume(1)],
    rateCards: [buildRateCard({ minimumCharge: 150 })],
  });

  await openQuote();

  expect(readHtmlText(app.files.getLastRenderedHtml())).toContain(
    'Minimum charge adjustment To the minimum of €150.00 €120.00 Subtotal €150.00',
  );
});

it('check 8: a free PDF has the footer line and no logo, and a Pro PDF the reverse', async () => {
  const app = await renderApp({
    jobs: [buildJobOfVolume(1)],
    settings: buildSettings({ logoFileName: 'logo.png' }),
  });
  await app.files.writeLogo('logo.png', LOGO_BASE64);

  await openQuote();
  await app.repository.writeTable('entitlement', LIFETIME_ENTITLEMENT);
  await app.restartApp();
  await openQuote();

  const branding = app.files.renderRequests.map(({ html }) => ({
    hasLogo: html.includes(`src="data:image/png;base64,${LOGO_BASE64.slice(0, 20)}`),
    hasFooterLine: html.includes('Made with Roomtally'),
  }));
  expect(branding).toEqual([
    { hasLogo: false, hasFooterLine: true },
    { hasLogo: true, hasFooterLine: false },
  ]);
});

it('check 9: a job is created, quoted and shared without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const app = await renderApp();

  await pressControl('New job');
  await typeText('Customer name', 'Lena Hartmann');
  await pressControl('Done');
  await pressControl('Add room');
  await pressControl(/^Manual/);
  await pressControl('Add Armchair');
  await pressControl('Done');
  await pressControl('Back');
  await pressControl('Quote');
  await pressControl('Share');

  expect(app.files.sharedFiles).toMatchObject([{ name: 'Quote-0001.pdf' }]);
  expect(readHtmlText(app.files.getLastRenderedHtml())).toContain('Armchair');
  expect(fetchSpy).not.toHaveBeenCalled();
});
