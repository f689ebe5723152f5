export const CARER_ARTICLE_GROUPS = [
  {
    title: 'Getting started',
    articleIds: ['starting-the-talk', 'what-to-buy', 'never-had-a-period', 'privacy'],
  },
  {
    title: 'Everyday life',
    articleIds: [
      'school-sport-and-trips',
      'food-and-body-talk',
      'life-online',
      'disabled-and-neurodivergent-children',
    ],
  },
  {
    title: 'If you’re worried',
    articleIds: [
      'when-to-call-a-doctor',
      'early-or-late-puberty',
      'moods-and-self-harm',
      'if-a-child-tells-you-of-harm',
    ],
  },
];

/** Each article has a Scene (`scene`, `hue`) or reuses a guide's cover (`guideId`). */
export const CARER_ARTICLE_COVERS = {
  'starting-the-talk': { scene: 'questions', hue: 'orange' },
  'what-to-buy': { guideId: 'period-products' },
  'never-had-a-period': { guideId: 'first-period' },
  privacy: { scene: 'padlock', hue: 'blue' },
  'school-sport-and-trips': { guideId: 'school' },
  'food-and-body-talk': { guideId: 'food' },
  'life-online': { guideId: 'online-safety' },
  'disabled-and-neurodivergent-children': { scene: 'checklist', hue: 'teal' },
  'when-to-call-a-doctor': { guideId: 'period-pain' },
  'early-or-late-puberty': { guideId: 'growth' },
  'moods-and-self-harm': { guideId: 'feelings' },
  'if-a-child-tells-you-of-harm': { guideId: 'personal-boundaries' },
};

/** Keyed by the `topic` of a conversation starter. `guideId` selects the cover of its banner. */
export const STARTER_TOPIC_STYLES = {
  'Growing up': { hue: 'green', guideId: 'growth' },
  Periods: { hue: 'purple', guideId: 'period-products' },
  Feelings: { hue: 'blue', guideId: 'feelings' },
  'Food and body image': { hue: 'orange', guideId: 'body-image' },
  'Friends and boundaries': { hue: 'amber', guideId: 'personal-boundaries' },
  'Life online': { hue: 'teal', guideId: 'online-safety' },
};
