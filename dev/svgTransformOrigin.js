// react-native-circular-progress always passes `originX` and `originY` to G. In a browser,
// react-native-svg 15 turns them into a `transform-origin` prop, which React DOM logs as an error.
// This passes the same value as `transformOrigin`. Delete it once react-native-svg does so itself.

import { G } from 'react-native-svg';

const { prepareProps } = G.prototype;

G.prototype.prepareProps = ({ originX = 0, originY = 0, ...props }) =>
  prepareProps({ ...props, transformOrigin: `${originX} ${originY}` });
