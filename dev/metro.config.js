module.exports = require("./metro-for")(__dirname);
