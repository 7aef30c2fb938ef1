// The server's pages have the same colours.
const { colors, hues } = require('../../../domain/look/colors.js');

module.exports = { colors, hues };
