module.exports = require("../../dev/metro-for")(__dirname);
