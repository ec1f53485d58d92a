// The React Compiler takes only what says 'use memo'. Elsewhere it would freeze react-hook-form's state and today's date.
module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { compilationMode: 'annotation' } }]],
};
