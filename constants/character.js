// Every `id` in this file is persisted. Add options freely, but never rename or remove an `id`.

/** `eyebrowColor` depends on the skin tone, not the hair, to guarantee contrast with the face. */
export const SKIN_TONES = [
  {
    id: 'very-light',
    label: 'Very light',
    color: '#FCE3D2',
    shadeColor: '#E9C1AA',
    noseColor: '#C99C84',
    eyebrowColor: '#7A543C',
  },
  {
    id: 'light',
    label: 'Light',
    color: '#F4CDB0',
    shadeColor: '#DFAE8F',
    noseColor: '#BC8B6D',
    eyebrowColor: '#66422E',
  },
  {
    id: 'light-golden',
    label: 'Light golden',
    color: '#EBBE90',
    shadeColor: '#D3A173',
    noseColor: '#AE7E55',
    eyebrowColor: '#4A3022',
  },
  {
    id: 'golden',
    label: 'Golden',
    color: '#D8A370',
    shadeColor: '#BD8858',
    noseColor: '#986A42',
    eyebrowColor: '#38231A',
  },
  {
    id: 'light-brown',
    label: 'Light brown',
    color: '#C98A5E',
    shadeColor: '#AD734B',
    noseColor: '#8D5B3A',
    eyebrowColor: '#2A1B17',
  },
  {
    id: 'brown',
    label: 'Brown',
    color: '#B9784F',
    shadeColor: '#9F6744',
    noseColor: '#805134',
    eyebrowColor: '#221612',
  },
  {
    id: 'warm-brown',
    label: 'Warm brown',
    color: '#9C613D',
    shadeColor: '#844F31',
    noseColor: '#673C24',
    eyebrowColor: '#1C120F',
  },
  {
    id: 'dark-brown',
    label: 'Dark brown',
    color: '#7D4B30',
    shadeColor: '#683D27',
    noseColor: '#4E2C1C',
    eyebrowColor: '#16100E',
  },
  {
    id: 'deep',
    label: 'Deep',
    color: '#663E2C',
    shadeColor: '#543122',
    noseColor: '#3A2016',
    eyebrowColor: '#100A09',
  },
  {
    id: 'very-deep',
    label: 'Very deep',
    color: '#52332A',
    shadeColor: '#432820',
    noseColor: '#2B1813',
    eyebrowColor: '#0A0606',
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
export const HAIR_COLORS = [
  {
    id: 'black',
    label: 'Black',
    color: '#211615',
    shadeColor: '#120B0B',
    highlightColor: '#493733',
    scarfLabel: 'Purple',
    scarfColor: '#7443CC',
    scarfShadeColor: '#5F37A7',
  },
  {
    id: 'dark-brown',
    label: 'Dark brown',
    color: '#3D2214',
    shadeColor: '#28150C',
    highlightColor: '#69422A',
    scarfLabel: 'Navy',
    scarfColor: '#2F4380',
    scarfShadeColor: '#233364',
  },
  {
    id: 'brown',
    label: 'Brown',
    color: '#74431F',
    shadeColor: '#552E12',
    highlightColor: '#9C6636',
    scarfLabel: 'Teal',
    scarfColor: '#0F6B6B',
    scarfShadeColor: '#0A5353',
  },
  {
    id: 'auburn',
    label: 'Auburn',
    color: '#862F1E',
    shadeColor: '#662014',
    highlightColor: '#B05034',
    scarfLabel: 'Berry',
    scarfColor: '#A3306A',
    scarfShadeColor: '#832455',
  },
  {
    id: 'ginger',
    label: 'Ginger',
    color: '#C45C28',
    shadeColor: '#A0451B',
    highlightColor: '#E8864A',
    scarfLabel: 'Peach',
    scarfColor: '#F79E86',
    scarfShadeColor: '#E07F67',
  },
  {
    id: 'blonde',
    label: 'Blonde',
    color: '#DFB25A',
    shadeColor: '#B07F30',
    highlightColor: '#F6D27E',
    scarfLabel: 'Sage',
    scarfColor: '#93BF94',
    scarfShadeColor: '#74A378',
  },
  {
    id: 'light-blonde',
    label: 'Light blonde',
    color: '#F2D47C',
    shadeColor: '#D4AD55',
    highlightColor: '#FFF1C2',
    scarfLabel: 'Cream',
    scarfColor: '#FAF1E0',
    scarfShadeColor: '#DFCDAE',
  },
  {
    id: 'pink',
    label: 'Pink',
    color: '#EC76A8',
    shadeColor: '#CB5589',
    highlightColor: '#F9A9CA',
    scarfLabel: 'Pink',
    scarfColor: '#F08DB5',
    scarfShadeColor: '#D66C98',
  },
  {
    id: 'purple',
    label: 'Purple',
    color: '#8353D6',
    shadeColor: '#653BB0',
    highlightColor: '#AC88EE',
    scarfLabel: 'Lilac',
    scarfColor: '#B79BEF',
    scarfShadeColor: '#9878D8',
  },
  {
    id: 'blue',
    label: 'Blue',
    color: '#3373DB',
    shadeColor: '#2456AD',
    highlightColor: '#6BA2F5',
    scarfLabel: 'Blue',
    scarfColor: '#3D86F0',
    scarfShadeColor: '#2C68C4',
  },
];

export const OUTFITS = [
  { id: 'hoodie', label: 'Hoodie', color: '#F2B035', shadeColor: '#D0972E' },
  { id: 'striped-top', label: 'Striped top', color: '#1F9C9C', shadeColor: '#177C7C' },
  { id: 'dungarees', label: 'Dungarees', color: '#3D6FC4', shadeColor: '#2F59A3' },
  { id: 'school-blazer', label: 'School blazer', color: '#2B3763', shadeColor: '#1D2648' },
  { id: 'football-shirt', label: 'Football shirt', color: '#3FA66B', shadeColor: '#2C8652' },
  { id: 'denim-jacket', label: 'Denim jacket', color: '#5B8FD6', shadeColor: '#3F6FB5' },
  { id: 'woolly-jumper', label: 'Woolly jumper', color: '#F07A62', shadeColor: '#D5604A' },
  { id: 'spotty-dress', label: 'Spotty dress', color: '#A583EA', shadeColor: '#8F68DC' },
  { id: 'kurta', label: 'Kurta', color: '#CF3F7F', shadeColor: '#AB2C65' },
  { id: 'puffer-coat', label: 'Puffer coat', color: '#F28A30', shadeColor: '#D46E1A' },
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
  hairColour: HAIR_COLORS,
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
