// Every `id` in this file is persisted. Add options freely, but never rename or remove an `id`.

/** `eyebrowColour` depends on the skin tone, not the hair, to guarantee contrast with the face. */
export const SKIN_TONES = [
  {
    id: 'very-light',
    label: 'Very light',
    colour: '#FCE3D2',
    shadeColour: '#E9C1AA',
    noseColour: '#C99C84',
    eyebrowColour: '#7A543C',
  },
  {
    id: 'light',
    label: 'Light',
    colour: '#F4CDB0',
    shadeColour: '#DFAE8F',
    noseColour: '#BC8B6D',
    eyebrowColour: '#66422E',
  },
  {
    id: 'light-golden',
    label: 'Light golden',
    colour: '#EBBE90',
    shadeColour: '#D3A173',
    noseColour: '#AE7E55',
    eyebrowColour: '#4A3022',
  },
  {
    id: 'golden',
    label: 'Golden',
    colour: '#D8A370',
    shadeColour: '#BD8858',
    noseColour: '#986A42',
    eyebrowColour: '#38231A',
  },
  {
    id: 'light-brown',
    label: 'Light brown',
    colour: '#C98A5E',
    shadeColour: '#AD734B',
    noseColour: '#8D5B3A',
    eyebrowColour: '#2A1B17',
  },
  {
    id: 'brown',
    label: 'Brown',
    colour: '#B9784F',
    shadeColour: '#9F6744',
    noseColour: '#805134',
    eyebrowColour: '#221612',
  },
  {
    id: 'warm-brown',
    label: 'Warm brown',
    colour: '#9C613D',
    shadeColour: '#844F31',
    noseColour: '#673C24',
    eyebrowColour: '#1C120F',
  },
  {
    id: 'dark-brown',
    label: 'Dark brown',
    colour: '#7D4B30',
    shadeColour: '#683D27',
    noseColour: '#4E2C1C',
    eyebrowColour: '#16100E',
  },
  {
    id: 'deep',
    label: 'Deep',
    colour: '#663E2C',
    shadeColour: '#543122',
    noseColour: '#3A2016',
    eyebrowColour: '#100A09',
  },
  {
    id: 'very-deep',
    label: 'Very deep',
    colour: '#52332A',
    shadeColour: '#432820',
    noseColour: '#2B1813',
    eyebrowColour: '#0A0606',
  },
];

export const HAIR_STYLES = [
  { id: 'puffs', label: 'Puffs' },
  { id: 'long', label: 'Long' },
  { id: 'bob', label: 'Bob' },
  { id: 'afro', label: 'Afro' },
  { id: 'plaits', label: 'Plaits' },
  { id: 'hijab', label: 'Hijab' },
  { id: 'box-braids', label: 'Box braids' },
  { id: 'short-crop', label: 'Short crop' },
  { id: 'locs', label: 'Locs' },
  { id: 'ponytail', label: 'Ponytail' },
  { id: 'curly', label: 'Curly' },
  { id: 'bun', label: 'Bun' },
];

/** The `scarf*` fields replace the label and colours when `hairStyle` is 'hijab'. */
export const HAIR_COLOURS = [
  {
    id: 'black',
    label: 'Black',
    colour: '#211615',
    shadeColour: '#120B0B',
    highlightColour: '#493733',
    scarfLabel: 'Purple',
    scarfColour: '#7443CC',
    scarfShadeColour: '#5F37A7',
  },
  {
    id: 'dark-brown',
    label: 'Dark brown',
    colour: '#3D2214',
    shadeColour: '#28150C',
    highlightColour: '#69422A',
    scarfLabel: 'Navy',
    scarfColour: '#2F4380',
    scarfShadeColour: '#233364',
  },
  {
    id: 'brown',
    label: 'Brown',
    colour: '#74431F',
    shadeColour: '#552E12',
    highlightColour: '#9C6636',
    scarfLabel: 'Teal',
    scarfColour: '#0F6B6B',
    scarfShadeColour: '#0A5353',
  },
  {
    id: 'auburn',
    label: 'Auburn',
    colour: '#862F1E',
    shadeColour: '#662014',
    highlightColour: '#B05034',
    scarfLabel: 'Berry',
    scarfColour: '#A3306A',
    scarfShadeColour: '#832455',
  },
  {
    id: 'ginger',
    label: 'Ginger',
    colour: '#C45C28',
    shadeColour: '#A0451B',
    highlightColour: '#E8864A',
    scarfLabel: 'Peach',
    scarfColour: '#F79E86',
    scarfShadeColour: '#E07F67',
  },
  {
    id: 'blonde',
    label: 'Blonde',
    colour: '#DFB25A',
    shadeColour: '#B07F30',
    highlightColour: '#F6D27E',
    scarfLabel: 'Sage',
    scarfColour: '#93BF94',
    scarfShadeColour: '#74A378',
  },
  {
    id: 'light-blonde',
    label: 'Light blonde',
    colour: '#F2D47C',
    shadeColour: '#D4AD55',
    highlightColour: '#FFF1C2',
    scarfLabel: 'Cream',
    scarfColour: '#FAF1E0',
    scarfShadeColour: '#DFCDAE',
  },
  {
    id: 'pink',
    label: 'Pink',
    colour: '#EC76A8',
    shadeColour: '#CB5589',
    highlightColour: '#F9A9CA',
    scarfLabel: 'Pink',
    scarfColour: '#F08DB5',
    scarfShadeColour: '#D66C98',
  },
  {
    id: 'purple',
    label: 'Purple',
    colour: '#8353D6',
    shadeColour: '#653BB0',
    highlightColour: '#AC88EE',
    scarfLabel: 'Lilac',
    scarfColour: '#B79BEF',
    scarfShadeColour: '#9878D8',
  },
  {
    id: 'blue',
    label: 'Blue',
    colour: '#3373DB',
    shadeColour: '#2456AD',
    highlightColour: '#6BA2F5',
    scarfLabel: 'Blue',
    scarfColour: '#3D86F0',
    scarfShadeColour: '#2C68C4',
  },
];

export const OUTFITS = [
  { id: 'hoodie', label: 'Hoodie', colour: '#F2B035', shadeColour: '#D0972E' },
  { id: 'striped-top', label: 'Striped top', colour: '#1F9C9C', shadeColour: '#177C7C' },
  { id: 'dungarees', label: 'Dungarees', colour: '#3D6FC4', shadeColour: '#2F59A3' },
  { id: 'school-blazer', label: 'School blazer', colour: '#2B3763', shadeColour: '#1D2648' },
  { id: 'football-shirt', label: 'Football shirt', colour: '#3FA66B', shadeColour: '#2C8652' },
  { id: 'denim-jacket', label: 'Denim jacket', colour: '#5B8FD6', shadeColour: '#3F6FB5' },
  { id: 'woolly-jumper', label: 'Woolly jumper', colour: '#F07A62', shadeColour: '#D5604A' },
  { id: 'spotty-dress', label: 'Spotty dress', colour: '#A583EA', shadeColour: '#8F68DC' },
  { id: 'kurta', label: 'Kurta', colour: '#CF3F7F', shadeColour: '#AB2C65' },
  { id: 'puffer-coat', label: 'Puffer coat', colour: '#F28A30', shadeColour: '#D46E1A' },
];

export const ACCESSORIES = [
  { id: 'none', label: 'None' },
  { id: 'glasses', label: 'Glasses' },
  { id: 'sunglasses', label: 'Sunglasses' },
  { id: 'hearing-aid', label: 'Hearing aid' },
  { id: 'earrings', label: 'Earrings' },
  { id: 'headband', label: 'Headband' },
  { id: 'star-clip', label: 'Star clip' },
  { id: 'flower', label: 'Flower' },
  { id: 'bow', label: 'Bow' },
  { id: 'headphones', label: 'Headphones' },
];

export const DEFAULT_CHARACTER = {
  skinTone: 'brown',
  hairStyle: 'puffs',
  hairColour: 'black',
  outfit: 'hoodie',
  accessory: 'none',
  nickname: '',
};

export const MAX_NICKNAME_LENGTH = 20;

/** The options of each attribute of the character's appearance, keyed by column name. */
export const APPEARANCE_OPTIONS = {
  skinTone: SKIN_TONES,
  hairStyle: HAIR_STYLES,
  hairColour: HAIR_COLOURS,
  outfit: OUTFITS,
  accessory: ACCESSORIES,
};

export const APPEARANCE_ATTRIBUTES = Object.keys(APPEARANCE_OPTIONS);

export const ATTRIBUTE_LABELS = {
  skinTone: 'Skin',
  hairStyle: 'Hair',
  hairColour: 'Hair colour',
  outfit: 'Outfit',
  accessory: 'Accessory',
};
