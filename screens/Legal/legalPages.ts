import { FREE_JOB_LIMIT } from '@/domain/entitlement/getAccess';
import type { RouteParameters } from '@/types/navigation';

interface LegalPage {
  title: string;
  sections: [heading: string, text: string][];
}

export const LEGAL_PAGES: Record<RouteParameters['Legal']['page'], LegalPage> = {
  terms: {
    title: 'Terms of use',
    sections: [
      [
        'Estimates, not measurements',
        'Volumes, weights and vehicle sizes are estimates, not certified measurements. Check a scan and its quote before you commit to a price. Each quote is an agreement between you and your customer.',
      ],
      [
        'Free and Pro',
        `Free keeps ${FREE_JOB_LIMIT} jobs and one rate card, and prints a line naming Roomtally on each quote. Pro removes these limits and prints your logo.`,
      ],
      [
        'Payment and renewal',
        'Your app store takes the payment, at the price it shows before you confirm. Monthly and yearly plans renew automatically until you cancel. Lifetime is one payment.',
      ],
      [
        'Cancelling and refunds',
        'Open Subscriptions in your store account and cancel at least 24 hours before a renewal. Pro continues to the end of the period you paid for. Deleting the app or buying Lifetime does not cancel a subscription. The store handles refunds under its own terms.',
      ],
      [
        'When Pro ends',
        `Your jobs stay and can still be edited. You can add a job while you have fewer than ${FREE_JOB_LIMIT}. Quotes print without your logo and with the Roomtally line, and only the default rate card can be edited. Offline, Pro continues for 3 days after its renewal date.`,
      ],
      [
        'Your records',
        'This device holds the only copy of your jobs, and deleting the app deletes them. Save a backup from Settings regularly.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      [
        'Nothing is collected',
        'Roomtally has no account, server, analytics or advertising. Its developer receives no data about you or your customers.',
      ],
      [
        'What stays on this device',
        'Jobs, customer names and addresses, floor plans, quotes, signatures, rates and your logo are stored on this device.',
      ],
      [
        'Camera and photos',
        'The camera is used only while you scan a room. The app keeps the floor plan and sizes, and no photos or video. From your photos it reads only the logo you pick.',
      ],
      [
        'What you share',
        'Data leaves the app only when you share or save a PDF, a job or a backup, or contact a customer. These files are not encrypted, so choose with care where they go.',
      ],
      [
        'Purchases',
        'Your app store handles purchases under its own privacy policy. The app asks it for prices and for your plan, and never sees your payment details.',
      ],
      [
        'Deleting data',
        'Deleting a job removes its rooms, quotes and signatures. Deleting the app removes everything. Files that you shared or saved elsewhere stay where they are.',
      ],
    ],
  },
};
