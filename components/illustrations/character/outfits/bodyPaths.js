export const TORSO_PATH = 'M24 240c2-36 20-54 56-62h40c36 8 54 26 56 62z';
export const NECK_PATH = 'M86 150h28v28c0 19-28 19-28 0z';
