module.exports = require('@pedhi/frontend/babel.config.js');
