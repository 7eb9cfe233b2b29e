module.exports = require('./createJestConfig')('ios');
