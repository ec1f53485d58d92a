// Jest needs this spelled out; Metro would assume it.
module.exports = { presets: ['babel-preset-expo'] };
