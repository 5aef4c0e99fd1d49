import type { TextSection } from "@/lib/catalogueTypes";

export const WHILE_WAITING_STEPS: string[] = [
  "Don’t make them vomit.",
  "Give nothing to eat or drink.",
  "If they’re awake, have them spit out what’s left.",
  "Stay with them, keep them talking and watch their breathing.",
  "Keep a piece of the plant, and photograph it.",
  "Note what was eaten, how much and when.",
];

const SPEAKER_STEP = "Put the phone on speaker. The 999 call handler will talk you through it.";

const FINAL_CPR_STEPS = [
  "Send someone else for a defibrillator, and follow its instructions.",
  "Keep going until help takes over or they breathe normally.",
];

export const FIRST_AID_SECTIONS: TextSection[] = [
  {
    heading: "Not breathing: start CPR",
    paragraphs: [
      "Call 999 as soon as someone doesn’t respond. Tilt their head back, lift their chin and check for breathing for up to 10 seconds. If they aren’t breathing, or are only gasping, start CPR.",
    ],
  },
  {
    heading: "CPR for an adult",
    steps: [
      SPEAKER_STEP,
      "Lay them on their back. Put the heel of one hand on the centre of their chest, with your other hand on top.",
      "Press straight down 5–6 cm and release, 100–120 times a minute. If you know how, give 2 rescue breaths after every 30 presses, wiping their lips clean first.",
      ...FINAL_CPR_STEPS,
    ],
  },
  {
    heading: "CPR for a child or baby",
    steps: [
      SPEAKER_STEP,
      "Lay them on their back, and give 5 rescue breaths before any presses. Tilt a child’s head back, lift the chin, pinch the nose and blow into the mouth until the chest rises. Keep a baby’s head level, and cover both mouth and nose with your mouth.",
      "Then give 30 presses on the centre of the chest to every 2 breaths, at 100–120 presses a minute and a third of the chest’s depth. Use one hand for a child, and two thumbs or fingers for a baby.",
      ...FINAL_CPR_STEPS,
    ],
  },
  {
    heading: "Unconscious but breathing: recovery position",
    steps: [
      "Kneel beside them. Lay their nearer arm out at a right angle, and hold the back of their other hand against their nearer cheek.",
      "Bend their far knee, and pull on it to roll them towards you, onto their side.",
      "Tilt their head back and lift their chin to keep the airway open.",
      "For a baby, cradle them in your arms instead, with their head tilted downwards.",
      "Call 999 and keep watching their breathing. If it stops or turns to gasps, start CPR.",
    ],
  },
  {
    heading: "Having a fit",
    steps: [
      "Call 999, and note the time that the fit started.",
      "Cushion their head and clear away hard objects. Move them only if they are in danger, such as beside water.",
      "Don’t hold them down, and put nothing in their mouth, not even your fingers.",
      "When it stops, check their breathing. If it is normal, put them in the recovery position. If not, start CPR.",
    ],
  },
  {
    heading: "Going to hospital",
    listItems: [
      "Anyone who may have swallowed, touched or breathed in something harmful needs 999 or A&E, even if they seem well. Symptoms can take hours or days.",
      "Always call 999 if they are unconscious, have a fit or struggle to breathe.",
      "Don’t drive yourself to A&E. Ask someone to take you, or call 999.",
      "Bring a piece of the plant, any vomit in a container, and any medicines that they take.",
    ],
  },
  {
    heading: "Allergic reaction",
    paragraphs: [
      "A swollen throat or tongue, wheezing, trouble breathing or dizziness can mean anaphylaxis, which can kill.",
    ],
    steps: [
      "If they have an adrenaline pen, use it at once in the outer thigh, through clothes if need be.",
      "Call 999 and say “anaphylaxis”.",
      "Lay them flat with their legs raised, or on their left side if pregnant. They can sit up if it is hard to breathe, but must not stand or walk, even if they feel better.",
      "If they are no better after 5 minutes, use a second pen.",
    ],
  },
  {
    heading: "Sap on skin or in eyes",
    paragraphs: [
      "Giant hogweed sap burns skin in daylight, and doesn’t hurt at first. The milky sap of spurges burns skin and eyes too.",
    ],
    listItems: [
      "Wash the skin straight away with soap and cold water. Take off any clothes with sap on them, and wash them.",
      "Cover the skin, keep it out of sunlight for at least 48 hours, and get medical advice.",
      "For sap in an eye, rinse with clean water for at least 20 minutes, and go to A&E or call 999.",
      "Don’t burst blisters. Go to A&E if they are large, or on the face, hands, arms, feet, legs or genitals. For any others, call 111.",
    ],
  },
  {
    heading: "Pets",
    listItems: [
      "Ring a vet at once. Don’t wait for signs of illness.",
      "If your pet collapses or has a fit, go straight to the vet.",
      "Don’t make them vomit, and give no home remedies. Never give salt water.",
      "Take a piece of the plant with you, if you can do so without touching its sap.",
      "Animal PoisonLine is open 24 hours on 01202 509000. There is a charge.",
    ],
  },
];
