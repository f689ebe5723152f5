import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  fringe:
    'M55 113C44 88 52 64 70 57q-2-5-1-9 6 4 12 3c30-10 56 2 62 19 10 10 8 29 2 43l-3 3q-1-17-9-28-10 6-24 6 5-4 7-9-16 10-34 9 4-3 6-7-10 6-23 7-6 8-7 22z',
  highlight: 'M78 72q16-1 28-10M108 73q8-3 13-8',
};

export function ShortCropFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.highlight} color={palette.highlightColor} width={2.8} />
    </>
  );
}
