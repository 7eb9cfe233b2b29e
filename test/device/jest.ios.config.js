module.exports = require('./support/createJestConfig')('ios');
