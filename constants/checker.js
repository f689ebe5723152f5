/** Keyed by the `topic` of a checker item. */
export const TOPIC_LABELS = {
  'growing-up': 'Growing up',
  breasts: 'Breasts',
  'hair-and-skin': 'Hair and skin',
  'discharge-and-wee': 'Discharge and wee',
  periods: 'Periods',
  'period-pain': 'Period pain',
  'period-products': 'Pads and tampons',
  'food-and-sleep': 'Food, sleep and illness',
  feelings: 'Feelings',
  safety: 'Staying safe',
};
