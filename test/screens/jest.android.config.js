module.exports = require('./createJestConfig')('android');
