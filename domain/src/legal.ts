export interface LegalDocument {
  title: string;
  summary: string;
  sections: {heading: string; paragraphs: string[]}[];
}

const privacy: LegalDocument = {
  title: 'Privacy Policy',
  summary:
    'We keep what your nights need and nothing more. We never sell your data, and there are no third-party ads or trackers.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your e-mail address and date of birth, so that you can sign in and we can check that you are 18 or over. If you sign in with Apple, also the identifier that Apple gives us.',
        'Your name, home city and notification choices, and your photo and payment handles if you add them.',
        'What you add to a night: answers, messages, photos, reactions, stops, rounds, bills, payments and the time you made it home. We remove the location and camera details from every photo.',
      ],
    },
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your home address never reaches us. It goes to a ride or maps app only when you tap that app’s button.',
        'To show venues near you, the app sends the centre of the map to our server, which answers without storing or logging it. Receipts are read on your phone; the photo is uploaded only when you save the bill.',
      ],
    },
    {
      heading: 'Who sees what',
      paragraphs: [
        'A night is visible only to its crew. Anyone with its invite link sees the title, host, time, city and how many are going. Nobody joins a night without accepting.',
        'Your monthly stats and your own drink count are visible only to you. Our moderators see a message, photo or profile only when someone reports it.',
      ],
    },
    {
      heading: 'Other companies',
      paragraphs: [
        'Apple or Google draws the map on your phone. Google’s text recognition library reads receipts there, and may send Google diagnostics about the device, never the receipt. Ticket, lodging, ride and payment links lead to other companies, under their own policies.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Profile you can correct your details, export your data and delete your account. You can also delete it on our website.',
        'Deleting removes your profile, e-mail address, stats, photos, reactions and messages at once. Nights that you shared keep their titles, stops and bills, with your share under no name, so that they still add up for everyone else. Backups hold older data until they are replaced.',
        'For anything else, contact us through the support page. You can also complain to your data protection authority.',
      ],
    },
  ],
};

const terms: LegalDocument = {
  title: 'Terms',
  summary:
    'Nightjar is for adults who look after each other. By signing in you accept these terms.',
  sections: [
    {
      heading: 'Adults only',
      paragraphs: [
        'You must be 18 or over, and follow the drinking age of the place you are in: it is 21 in New York. Drink responsibly, and never drink and drive.',
      ],
    },
    {
      heading: 'Behaviour',
      paragraphs: [
        'We do not tolerate harassment, hate, threats, sexual or illegal content, or spam. Share a photo only if the people in it would agree.',
        'You can report a message, photo or person, and block anyone. We review reports, and may remove content or suspend an account.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'What you post stays yours. You allow us to store it and show it to your crew, for that purpose only.',
      ],
    },
    {
      heading: 'Money',
      paragraphs: [
        'Nightjar works out shares and records what you say was paid. It never holds or moves money, and sells nothing. Check a scanned receipt before you confirm it.',
      ],
    },
    {
      heading: 'Listings and rides',
      paragraphs: [
        'Events, venues and prices can change, so check with the seller. Tickets, stays and rides are contracts between you and their providers.',
      ],
    },
    {
      heading: 'Safety',
      paragraphs: [
        '“Made it home” is a message to your crew, not an emergency service, and notifications can arrive late. If someone may be in danger, call 112, 999 or 911.',
      ],
    },
    {
      heading: 'The service',
      paragraphs: [
        'We work to keep Nightjar available, but cannot promise that it always is. You can leave at any time by deleting your account. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};

/** Shown by the app and by the public pages. */
export const LEGAL_DOCUMENTS = {privacy, terms};
export type LegalDocumentId = keyof typeof LEGAL_DOCUMENTS;
