module.exports = require('./support/createJestConfig')('android');
