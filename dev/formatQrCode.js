const { toQR } = require('toqr');

const MARGIN_MODULE_COUNT = 2;
// One character draws two modules. It is indexed by the upper and then the lower, where 1 is dark.
const BLOCK_CHARACTERS = [
  [' ', '▄'],
  ['▀', '█'],
];
// Explicit colours keep the code scannable in both light and dark terminals.
const ANSI_BLACK_ON_WHITE = '\x1b[30;107m';
const ANSI_RESET = '\x1b[0m';

/** Returns a QR code of `text` for a terminal. */
function formatQrCode(text) {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);

  function getModule(row, column) {
    const isInBounds = row >= 0 && row < size && column >= 0 && column < size;
    return isInBounds ? modules[row * size + column] : 0;
  }

  const lines = [];
  for (let row = -MARGIN_MODULE_COUNT; row < size + MARGIN_MODULE_COUNT; row += 2) {
    let line = '';
    for (let column = -MARGIN_MODULE_COUNT; column < size + MARGIN_MODULE_COUNT; column++) {
      line += BLOCK_CHARACTERS[getModule(row, column)][getModule(row + 1, column)];
    }
    lines.push(ANSI_BLACK_ON_WHITE + line + ANSI_RESET);
  }
  return lines.join('\n');
}

module.exports = { formatQrCode };
