import { FORAGING_LAW_SECTIONS } from "@/catalogue/foragingLaw";
import type { TextSection } from "@/lib/catalogueTypes";
import { FREE_ENTRY_LIMIT } from "@/lib/logLimits";
import type { TextPageId } from "@/lib/routeTypes";

export const UNREVIEWED_CONTENT_NOTICE = "A botanist has not yet reviewed Trug’s text or illustrations.";

const ABOUT_SECTIONS: TextSection[] = [
  {
    heading: "Wild edibles of Britain",
    paragraphs: [
      "A trug is a shallow wooden basket for gathering. This one holds a guide to 25 wild foods, the plants they are mistaken for, and your own record of what you found where. It all works without a signal.",
    ],
  },
  {
    heading: "How the guide was made",
    paragraphs: [
      UNREVIEWED_CONTENT_NOTICE,
      "The text was compiled by an AI model from published botanical, foraging and first-aid sources, and the illustrations are computer-drawn. Either may contain mistakes, so always check a plant in another guide and with an expert.",
    ],
  },
  {
    heading: "Credits",
    listItems: [
      "Fraunces, by Undercase Type, and Atkinson Hyperlegible Next, by the Braille Institute, under the SIL Open Font License.",
      "Ionicons, by Ionic, under the MIT licence.",
      "Grid references from geodesy, by Chris Veness, under the MIT licence.",
    ],
  },
];

const PRIVACY_SECTIONS: TextSection[] = [
  {
    heading: "Your log stays on your phone",
    paragraphs: [
      "Trug has no account, adverts, analytics or tracking, whether you pay or not. It never uploads your finds, notes, places or photos.",
    ],
  },
  {
    heading: "Location and photos",
    paragraphs: [
      "Trug reads your position only when you tap “Use current position”, and keeps it with that find. It opens your camera or photo library only when you add a photo, and keeps a smaller copy without its location tags.",
    ],
  },
  {
    heading: "Files you share",
    paragraphs: [
      "A file leaves your phone only when you choose where to send it. These files aren’t encrypted, so anyone who has one can read it.",
    ],
    listItems: [
      "A backup holds all your finds, with their locations and photos.",
      "A spreadsheet leaves out place names and positions unless you switch them on. It always includes your notes.",
      "A map file gives exact locations.",
    ],
  },
  {
    heading: "Your phone’s own backup",
    paragraphs: [
      "On Android, Trug turns cloud backup off. An iPhone’s own backup, to iCloud or a computer, may include your log.",
      "Removing Trug removes your log from the phone, so make a backup first.",
    ],
  },
  {
    heading: "Subscriptions",
    paragraphs: [
      "Trug goes online only to check, buy or restore a subscription. The subscription service receives a random identifier and nothing from your log. Your app store handles payment.",
    ],
  },
];

const TERMS_SECTIONS: TextSection[] = [
  {
    heading: "A reference only",
    paragraphs: [
      "Trug can’t identify a plant for you, and it doesn’t list every poisonous one. It isn’t medical or legal advice. What you pick and eat is your decision: be certain, cross-check and ask an expert.",
      UNREVIEWED_CONTENT_NOTICE,
    ],
  },
  {
    heading: "Trug Premium",
    listItems: [
      "Premium is a weekly or yearly subscription, charged to your store account at the price shown before you buy.",
      "It renews automatically. To stop it, cancel in your store account at least 24 hours before it renews. “Manage subscription” in Settings takes you there.",
      "A free trial becomes a paid subscription unless you cancel at least 24 hours before it ends.",
      "Premium works offline for up to 7 days at a time. After that, open Trug with a connection to confirm it.",
      "Your app store handles refunds.",
    ],
  },
  {
    heading: "Your log is yours",
    paragraphs: [
      `If Premium ends, you can still read, edit, delete, back up and export every find. You can add new ones while you have fewer than ${FREE_ENTRY_LIMIT}.`,
      "Nothing here affects your statutory rights.",
    ],
  },
];

export const TEXT_PAGES: Record<TextPageId, { title: string; sections: TextSection[] }> = {
  about: { title: "About Trug", sections: ABOUT_SECTIONS },
  privacy: { title: "Privacy", sections: PRIVACY_SECTIONS },
  terms: { title: "Terms", sections: TERMS_SECTIONS },
  law: { title: "Law and good practice", sections: FORAGING_LAW_SECTIONS },
};
