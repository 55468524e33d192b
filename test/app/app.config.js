module.exports = require("../../dev/app.config");
