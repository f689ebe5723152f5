// An "appearance" is a character without its nickname. An "attribute" is one of its keys.

import { APPEARANCE_ATTRIBUTES, APPEARANCE_OPTIONS, ATTRIBUTE_LABELS } from '@/constants/character';

function hasScarf(appearance) {
  return appearance.hairStyle === 'hijab';
}

/** Returns the label of each attribute. With a hijab, `hairColour` is labelled as the scarf's. */
export function getAttributeLabels(appearance) {
  return hasScarf(appearance)
    ? { ...ATTRIBUTE_LABELS, hairColour: 'Scarf colour' }
    : ATTRIBUTE_LABELS;
}

/** Returns `[{ id, label }]`. With a hijab, the `hairColour` options take their scarf labels. */
export function listAttributeOptions(attribute, appearance) {
  const isScarfColor = attribute === 'hairColour' && hasScarf(appearance);
  return APPEARANCE_OPTIONS[attribute].map((option) => ({
    id: option.id,
    label: isScarfColor ? option.scarfLabel : option.label,
  }));
}

/** Returns the text alternative of a portrait: "Skin: Brown. Hair: Puffs. …". */
export function describeAppearance(appearance) {
  return Object.entries(getAttributeLabels(appearance))
    .map(([attribute, attributeLabel]) => {
      const options = listAttributeOptions(attribute, appearance);
      const selectedOption = options.find((option) => option.id === appearance[attribute]);
      return `${attributeLabel}: ${selectedOption.label}.`;
    })
    .join(' ');
}

/** `getRandomNumber` returns a number in [0, 1), as `Math.random` does. */
export function createRandomAppearance(getRandomNumber) {
  return Object.fromEntries(
    APPEARANCE_ATTRIBUTES.map((attribute) => {
      const options = APPEARANCE_OPTIONS[attribute];
      return [attribute, options[Math.floor(getRandomNumber() * options.length)].id];
    }),
  );
}
