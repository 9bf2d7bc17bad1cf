import { ESTIMATE_NOTICE, NON_AFFILIATION_NOTICE } from '../../libs/notices';
import type { RootStackParamList } from '../../types/navigation.types';

interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; text: string }[];
}

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Quidflip helps you spot secondhand items that may be worth reselling. Whether to buy one is always your decision.',
  sections: [
    {
      heading: 'Our figures are estimates',
      text: `${ESTIMATE_NOTICE} We match listings to sales by their titles, and a match can be wrong. Fees and postage are typical rates. Travel, repairs, returns and tax are not included, and no profit is guaranteed.`,
    },
    {
      heading: 'Listings and sellers',
      text: `${NON_AFFILIATION_NOTICE} We don't inspect items or vet sellers, and a listing can change or sell at any time. Any deal is between you and the seller.`,
    },
    {
      heading: 'Free use',
      text: 'A free account gets up to 10 flips a day within 10 miles, with breakdowns locked. The count resets at midnight, UK time. Quidflip covers the United Kingdom only.',
    },
    {
      heading: 'Quidflip Plus',
      text: "Plus is billed by your app store, monthly or yearly, at the price shown before you buy. It renews until you cancel in your store account, and you keep it until the end of the period you've paid for. A free trial is available once and becomes a paid year unless you cancel at least 24 hours before it ends. Your store handles refunds.",
    },
    {
      heading: 'Single flips',
      text: 'One credit unlocks one flip for as long as you have your account. Credits have no cash value.',
    },
    {
      heading: 'Your profit records',
      text: 'Your records add up the amounts that you enter. They are not tax advice, and you are responsible for declaring your income.',
    },
    {
      heading: 'Leaving',
      text: "You can delete your account in Settings. That doesn't cancel a subscription: your store keeps billing until you cancel there. Restore purchases brings paid time back to a new account, but not credits or a second trial.",
    },
    {
      heading: 'Your legal rights',
      text: 'Nothing in these terms affects your rights under UK consumer law.',
    },
  ],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary:
    "We keep what's needed to find your flips and remember them. We don't sell your data, show adverts or track you across other apps.",
  sections: [
    {
      heading: 'Your email address',
      text: 'We use it to send sign-in codes, the search alerts that you turn on and the records that you ask for. Every alert has a link to stop it.',
    },
    {
      heading: 'Your location',
      text: "We store one location: your phone's latest position, or your postcode. Your phone is asked only while Quidflip is open. We request listings for the wider area and for your search words, without saying who you are. Sellers never see your location.",
    },
    {
      heading: 'What you do in Quidflip',
      text: 'We store your swipes, saved flips, searches, checks, unlocks, offers and profit records. Your phone keeps a copy for offline use until you sign out. Your network address is used to limit abuse.',
    },
    {
      heading: 'Purchases',
      text: 'Your app store takes the payment. We receive a receipt and store your plan, credits and transaction IDs. We never see your card details.',
    },
    {
      heading: 'Other companies',
      text: 'Crash reports go to Sentry, without your email address or location. Maps come from Google. Photos and listing pages load from the marketplace that hosts them. Each of these can see your network address, as any website can.',
    },
    {
      heading: 'Deleting your data',
      text: 'Delete account, in Settings, removes your account and its records from our database and from this phone straight away. Only transaction IDs remain, no longer linked to you, so that a purchase is not counted twice.',
    },
    {
      heading: 'Your rights',
      text: "UK data protection law lets you see, correct and erase your data. You can complain to the Information Commissioner's Office at ico.org.uk.",
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<
  RootStackParamList['Legal']['document'],
  LegalDocument
> = { terms: TERMS, privacy: PRIVACY };
